import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BillRow } from '../../components/billing/BillRow';
import { getPaymentAppearance } from '../../components/billing/paymentAppearance';
import { PaymentStatusPill } from '../../components/billing/PaymentStatusPill';
import { formatRupees } from '../../lib/domain/money';
import { formatPaymentMode, isRefundKind } from '../../lib/domain/payments';

/** A payment in the month's list, which opens its receipt. */
export function ReceivedRow({ item: payment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, amountPaise } = payment;
  const details = [
    kind !== 'payment' && t(`payments.kinds.${kind}`),
    kind !== 'deposit_applied' && formatPaymentMode(t, payment),
  ];
  return (
    <BillRow
      bookingId={payment.bookingId}
      date={payment.paidOn}
      tone={getPaymentAppearance(payment).tone}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatRupees(isRefundKind(kind) ? -amountPaise : amountPaise)}
      valueColor={payment.voidedAt ? 'secondaryText' : undefined}
      onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
    >
      <PaymentStatusPill payment={payment} />
    </BillRow>
  );
}

/** A booking that is owed money back. */
export function RefundRow({ item }) {
  const { t } = useTranslation();
  return (
    <BillRow
      bookingId={item.bookingId}
      tone="warning"
      subtitle={item.isCancelled ? t('bookings.statuses.cancelled') : t('payments.overpaid')}
      value={formatRupees(-item.balancePaise)}
    />
  );
}

/** A booking whose security deposit is held. */
export function DepositRow({ item }) {
  const { t } = useTranslation();
  return (
    <BillRow
      bookingId={item.bookingId}
      subtitle={t('payments.deposit.held')}
      value={formatRupees(item.depositHeldPaise)}
    />
  );
}
