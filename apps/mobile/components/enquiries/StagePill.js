import { useTranslation } from 'react-i18next';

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
export function StagePill({ enquiry: { stage, syncState, rejection } }) {
  const { t } = useTranslation();
  if (rejection)
    return <Pill tone="danger" icon="alert-outline" label={t('enquiries.notSynced')} />;
  return (
    <Pill
      tone={STAGE_TONES[stage]}
      icon={syncState ? 'cloud-upload-outline' : undefined}
      label={t(`enquiries.stages.${stage}`)}
    />
  );
}
