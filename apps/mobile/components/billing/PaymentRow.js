import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatShortDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { formatPaymentMode, hasReceipt } from '../../lib/domain/payments';
import { useToday } from '../../store/hooks';
import { IconButton, ListRow } from '../ui';
import { getPaymentAppearance } from './paymentAppearance';
import { PaymentStatusPill } from './PaymentStatusPill';
import { useRecordSharing } from './useRecordSharing';

/** A payment of any kind, which opens its receipt or shares it in one tap. */
export function PaymentRow({ payment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { sharePdf } = useRecordSharing('payment', payment);
  const amount = formatRupees(payment.amountPaise);
  // An imported advance has no receipt, and its date is only the day of the import.
  const details = [
    formatPaymentMode(t, payment),
    !payment.isOpening && formatShortDate(t, payment.paidOn, today),
  ];
  return (
    <ListRow
      {...getPaymentAppearance(payment)}
      title={t(`payments.rowTitles.${payment.kind}`, { amount })}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
      action={
        !payment.voidedAt &&
        hasReceipt(payment) && (
          <IconButton
            icon="whatsapp"
            color="primary"
            label={t('payments.receipt.share', { amount })}
            onPress={sharePdf}
          />
        )
      }
    >
      <PaymentStatusPill payment={payment} />
    </ListRow>
  );
}
