import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoneyVenueIds } from '../../components/billing/useMoneyVenueIds';
import { CollectionsReport } from '../../components/reports/CollectionsReport';
import { ConversionReport } from '../../components/reports/ConversionReport';
import { DuesReport } from '../../components/reports/DuesReport';
import { GstReport } from '../../components/reports/GstReport';
import { OccupancyReport } from '../../components/reports/OccupancyReport';
import { ChipGroup, PeriodStepper, Screen, SegmentedControl, Stack } from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { formatLongDate, formatMonth } from '../../lib/domain/dateFormat';
import { getFinancialYear, getMonthKey } from '../../lib/domain/dates';
import { getAdjacentPeriod, getPeriod, isInPeriod, PERIOD_UNITS } from '../../lib/domain/periods';
import { useToday } from '../../store/hooks';

const REPORTS = {
  collections: CollectionsReport,
  dues: DuesReport,
  occupancy: OccupancyReport,
  enquiries: ConversionReport,
  gst: GstReport,
};

const MONEY_REPORTS = ['collections', 'dues', 'gst'];

function formatPeriod(t, { unit, startDate }) {
  if (unit === 'day') return formatLongDate(t, startDate);
  if (unit === 'month') return formatMonth(t, getMonthKey(startDate));
  const start = getFinancialYear(startDate);
  return t('reports.financialYear', { start, end: start + 1 });
}

/** One report at a time, for the chosen venues and period. Dues are always as of today. */
export function ReportsScreen() {
  const { t } = useTranslation();
  const { venueIds: activeVenueIds } = useVenueSelection();
  const moneyVenueIds = useMoneyVenueIds();
  const today = useToday();
  const [kind, setKind] = useState('collections');
  const [period, setPeriod] = useState(() => getPeriod('month', today));
  const Report = REPORTS[kind];
  const venueIds = MONEY_REPORTS.includes(kind) ? moneyVenueIds : activeVenueIds;
  const anchorDate = isInPeriod(today, period) ? today : period.startDate;

  return (
    <Screen
      refreshable
      title={t('reports.title')}
      picker={<VenuePicker />}
      toolbar={
        <ChipGroup
          scroll
          options={Object.keys(REPORTS).map((value) => ({
            value,
            label: t(`reports.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      }
    >
      {kind !== 'dues' && (
        <Stack gap="xs">
          <SegmentedControl
            options={PERIOD_UNITS.map((value) => ({ value, label: t(`reports.units.${value}`) }))}
            value={period.unit}
            onChange={(unit) => setPeriod(getPeriod(unit, anchorDate))}
          />
          <PeriodStepper
            label={formatPeriod(t, period)}
            date={anchorDate}
            onStep={(direction) => setPeriod(getAdjacentPeriod(period, direction))}
            onPickDate={(date) => setPeriod(getPeriod(period.unit, date))}
          />
        </Stack>
      )}
      <Report scope={{ venueIds, period }} />
    </Screen>
  );
}
