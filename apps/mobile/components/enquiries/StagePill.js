import { useTranslation } from 'react-i18next';

import { SyncStatePill } from '../sync/SyncStatePill';
import { Pill } from '../ui';

const STAGE_TONES = {
  new: 'neutral',
  contacted: 'primary',
  site_visit: 'primary',
  negotiating: 'warning',
  won: 'success',
  lost: 'danger',
};

/** An enquiry's stage, with a cloud while it waits to sync. */
export function StagePill({ enquiry }) {
  const { t } = useTranslation();
  const { stage, syncState, rejection } = enquiry;
  if (rejection) return <SyncStatePill record={enquiry} />;
  return (
    <Pill
      tone={STAGE_TONES[stage]}
      icon={syncState ? 'cloud-upload-outline' : undefined}
      label={t(`enquiries.stages.${stage}`)}
    />
  );
}
