import { useTranslation } from 'react-i18next';

import { isRejected } from '../../lib/domain/syncState';
import { Pill } from '../ui';

/** Marks a payment that is rejected, void or not yet numbered. */
export function PaymentStatusPill({ payment }) {
  const { t } = useTranslation();
  if (isRejected(payment)) {
    return (
      <Pill tone="danger" icon="alert-circle-outline" label={t('payments.receipt.rejected')} />
    );
  }
  if (payment.voidedAt) return <Pill tone="danger" label={t('payments.void.label')} />;
  if (payment.receiptNo || payment.isOpening) return null;
  return (
    <Pill tone="neutral" icon="cloud-upload-outline" label={t('payments.receipt.provisional')} />
  );
}
