import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '../../lib/domain/dates';
import { isEnquiryOpen, OPEN_STAGES } from '../../lib/domain/enquiries';
import { useServices } from '../../lib/services/ServicesContext';
import { buildUpdate } from '../../lib/sync/changes';
import { useActions, useToday } from '../../store/hooks';
import { Field, useAsyncAction } from '../form';
import { ChipGroup } from '../ui';
import { LostReasonSheet } from './LostReasonSheet';

const FOLLOW_UP_DAY_COUNTS = [1, 3, 7];

/** Changes the stage or the follow-up date of an enquiry that is not won, in one tap. */
export function EnquiryProgress({ enquiry }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { saveMutation } = useActions();
  const today = useToday();
  const [isAskingReason, setIsAskingReason] = useState(false);

  const saveFields = (fields) => saveMutation([buildUpdate('enquiry', enquiry, fields)]);
  const { run: updateEnquiry } = useAsyncAction(async (fields) => {
    await saveFields(fields);
    haptics.notifySuccess();
  });

  const stageOptions = [...OPEN_STAGES, 'lost'].map((stage) => ({
    value: stage,
    label: t(`enquiries.stages.${stage}`),
    tone: stage === 'lost' ? 'danger' : 'primary',
  }));
  const followUpOptions = FOLLOW_UP_DAY_COUNTS.map((count) => ({
    value: addDays(today, count),
    label: count === 1 ? t('dates.tomorrow') : t('enquiries.followUp.inDays', { count }),
  }));

  return (
    <>
      <Field label={t('enquiries.stage')}>
        <ChipGroup
          options={stageOptions}
          value={enquiry.stage}
          onChange={(stage) =>
            stage === 'lost' ? setIsAskingReason(true) : updateEnquiry({ stage, lostReason: '' })
          }
        />
      </Field>
      {isEnquiryOpen(enquiry) && (
        <Field label={t('enquiries.followUp.next')}>
          <ChipGroup
            options={followUpOptions}
            value={enquiry.followUpOn}
            onChange={(followUpOn) => updateEnquiry({ followUpOn })}
          />
        </Field>
      )}
      {isAskingReason && (
        <LostReasonSheet
          lostReason={enquiry.lostReason}
          onSave={({ lostReason }) => saveFields({ stage: 'lost', lostReason })}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}
