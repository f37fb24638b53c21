import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { usePermissions } from '../../store/hooks';
import { Pill } from '../ui';
import { useStatement } from './useStatement';

/** "Paid" or what is due, or `fallback` when there is nothing to pay or the member may not see it. */
export function BalancePill({ bookingId, fallback = null }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const balance = useStatement(bookingId)?.balance;
  if (!balance || !can('payment.read')) return fallback;

  const amount = formatRupees(Math.abs(balance.balancePaise));
  if (balance.balancePaise > 0) {
    return <Pill tone="warning" label={t('payments.amountDue', { amount })} />;
  }
  if (balance.balancePaise < 0) {
    return <Pill tone="danger" label={t('payments.refundAmountDue', { amount })} />;
  }
  return balance.paidPaise > 0 ? (
    <Pill tone="success" label={t('payments.paidInFull')} />
  ) : (
    fallback
  );
}
