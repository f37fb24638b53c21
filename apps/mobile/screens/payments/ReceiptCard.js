import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPaymentAppearance } from '../../components/billing/paymentAppearance';
import { PaymentStatusPill } from '../../components/billing/PaymentStatusPill';
import { Card, Divider, IconTile, KeyValueRow, Stack, Text } from '../../components/ui';
import { formatDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { formatModeLabel, formatPaymentMode } from '../../lib/domain/payments';
import { sumTaxes } from '../../lib/domain/tax';
import { spacing } from '../../theme';

/** A payment's amount and details. `receipt` comes from `selectReceipt`. */
export function ReceiptCard({ receipt: { payment, recipient } }) {
  const { t } = useTranslation();
  const { cgst, sgst, igst } = sumTaxes(payment.taxes);
  const taxPaise = cgst + sgst + igst;
  const details = [
    [t('payments.receipt.number'), payment.receiptNo],
    [t('payments.receipt.customer'), recipient.name],
    [t('common.date'), !payment.isOpening && formatDate(t, payment.paidOn)],
    [formatModeLabel(t, payment.kind), formatPaymentMode(t, payment)],
    [t('payments.reference'), payment.reference],
    [t('payments.receipt.includedGst'), taxPaise > 0 && formatRupees(taxPaise)],
    [t('payments.reason'), payment.voidReason],
  ];
  return (
    <Card>
      <Stack gap="xs" style={styles.summary}>
        <IconTile {...getPaymentAppearance(payment)} />
        <Text color="secondaryText" align="center">
          {t(`payments.kinds.${payment.kind}`)}
        </Text>
        <Text variant="display" style={payment.voidedAt && styles.voided}>
          {formatRupees(payment.amountPaise)}
        </Text>
        <PaymentStatusPill payment={payment} />
      </Stack>
      <Divider />
      {details.map(([label, value]) =>
        value ? <KeyValueRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.sm },
  voided: { textDecorationLine: 'line-through' },
});
