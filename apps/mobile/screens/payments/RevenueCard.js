import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, Row, Stat, Text } from '../../components/ui';
import { formatMonth, formatMonthName } from '../../lib/domain/dateFormat';
import { addMonths, getMonthKey, splitDate } from '../../lib/domain/dates';
import { formatRupees } from '../../lib/domain/money';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { selectMonthlyRevenue } from '../../store/payments';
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

  return (
    <Card>
      <Row wrap gap="xs" justify="space-between">
        {showsRevenue ? (
          <Stat
            variant="display"
            label={t('payments.collectedIn', { month })}
            value={formatRupees(revenuePaise)}
          />
        ) : (
          <Text variant="section">{month}</Text>
        )}
        <Row gap="xs">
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
      </Row>
      {showsRevenue && <RevenueChart months={months} monthKey={monthKey} onSelect={onChange} />}
    </Card>
  );
}
