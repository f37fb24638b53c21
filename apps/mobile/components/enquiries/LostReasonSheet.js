import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatLostReason, LOST_REASONS } from '../../lib/domain/enquiries';
import { nameSchema } from '../../lib/i18n/validation';
import { FormSheet, PresetField, useAppForm } from '../form';

const schema = z.object({ lostReason: nameSchema });

/** Asks why an enquiry was lost. `onSave` receives `{ lostReason }`. */
export function LostReasonSheet({ lostReason, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useAppForm({ schema, defaultValues: { lostReason } });
  const options = Object.values(LOST_REASONS).map((value) => ({
    value,
    label: formatLostReason(t, value),
  }));
  return (
    <FormSheet
      form={form}
      title={t('enquiries.lostTitle')}
      submitLabel={t('enquiries.markLost')}
      onSave={onSave}
      onClose={onClose}
    >
      <PresetField
        control={form.control}
        name="lostReason"
        label={t('enquiries.lostReason')}
        options={options}
      />
    </FormSheet>
  );
}
