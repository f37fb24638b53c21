import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Row, Text } from '../../components/ui';
import { formatMonth, formatMonthName } from '../../lib/domain/dateFormat';
import { addMonths, getMonthKey, splitDate } from '../../lib/domain/dates';
import { formatRupees } from '../../lib/domain/money';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { selectMonthlyRevenue } from '../../store/payments';
import { spacing } from '../../theme';
import { RevenueChart } from './RevenueChart';

/** Chooses the month of the Payments tab, with its revenue and the chart for those who may see them. */
export function RevenueCard({ venueIds, monthKey, onChange }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const showsRevenue = usePermissions().can('reports.read');
  const [lastMonthKey, setLastMonthKey] = useState(getMonthKey(today));
  const months = useMemo(
    () => selectMonthlyRevenue(records, venueIds, lastMonthKey),
    [records, venueIds, lastMonthKey],
  );
  const revenuePaise = months.find((month) => month.monthKey === monthKey)?.revenuePaise ?? 0;
  const isThisYear = splitDate(monthKey).year === splitDate(today).year;
  const month = isThisYear ? formatMonthName(t, monthKey) : formatMonth(t, monthKey);

  function stepMonth(monthCount) {
    const nextMonthKey = addMonths(monthKey, monthCount);
    const isCharted = months.some((charted) => charted.monthKey === nextMonthKey);
    if (!isCharted) setLastMonthKey(addMonths(lastMonthKey, monthCount));
    onChange(nextMonthKey);
  }

  const hasRevenue = months.some((charted) => charted.revenuePaise !== 0);
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Text variant={showsRevenue ? 'caption' : 'section'} style={styles.month}>
          {showsRevenue ? t('payments.collectedIn', { month }) : month}
        </Text>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t('payments.previousMonth')}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t('payments.nextMonth')}
          onPress={() => stepMonth(1)}
        />
      </Row>
      {showsRevenue && <Text variant="display">{formatRupees(revenuePaise)}</Text>}
      {showsRevenue && hasRevenue && (
        <RevenueChart months={months} monthKey={monthKey} onSelect={onChange} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  month: { flex: 1, paddingVertical: spacing.md },
});
