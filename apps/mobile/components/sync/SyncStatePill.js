import { useTranslation } from 'react-i18next';

import { isRejected } from '../../lib/domain/syncState';
import { Pill } from '../ui';

/** Marks a record that waits to be sent, or that the server rejected. */
export function SyncStatePill({ record }) {
  const { t } = useTranslation();
  if (!record.syncState) return null;
  return isRejected(record) ? (
    <Pill tone="danger" icon="alert-outline" label={t('common.rejected')} />
  ) : (
    <Pill tone="neutral" icon="cloud-upload-outline" label={t('common.waiting')} />
  );
}
