import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRupees } from '../../lib/domain/money';
import { usePermissions } from '../../store/hooks';
import { ProgressBar, Row, Stack, Stat } from '../ui';
import { useStatement } from './useStatement';

/** A booking's total, paid amount and balance. A member who may not see payments gets the total. */
export function BalanceStrip({ bookingId }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const statement = useStatement(bookingId);
  if (!statement) return null;

  const { totalPaise, creditedPaise, paidPaise, balancePaise } = statement.balance;
  const netPaise = totalPaise - creditedPaise;
  const total = <Stat label={t('items.totals.total')} value={formatRupees(netPaise)} />;
  if (!can('payment.read')) return total;

  const isRefundDue = balancePaise < 0;
  const balanceColor = balancePaise > 0 ? 'warning' : 'text';
  return (
    <Stack gap="sm">
      <Row wrap gap="md">
        <View style={styles.growing}>{total}</View>
        <View style={styles.growing}>
          <Stat label={t('items.totals.paid')} value={formatRupees(paidPaise)} color="success" />
        </View>
        <Stat
          label={isRefundDue ? t('items.totals.refundDue') : t('items.totals.balance')}
          value={formatRupees(Math.abs(balancePaise))}
          color={isRefundDue ? 'danger' : balanceColor}
        />
      </Row>
      {netPaise > 0 && (
        <ProgressBar
          progress={paidPaise / netPaise}
          label={t('payments.paidOfTotal', {
            paid: formatRupees(paidPaise),
            total: formatRupees(netPaise),
          })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
