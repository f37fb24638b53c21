import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { calculatePercent } from '../../lib/domain/reports';
import { useRecords } from '../../store/hooks';
import { selectOccupancyReport } from '../../store/reports';
import { joinFacts } from '../bookings/bookingText';
import { EmptyState, Text } from '../ui';
import { BarList, ReportHeadline } from './ReportParts';

/** The share of slots that is booked, on muhurat dates against the others. */
export function OccupancyReport({ scope }) {
  const { t } = useTranslation();
  const groups = Object.entries(selectOccupancyReport(useRecords(), scope))
    .map(([key, occupancy]) => ({ key, ...occupancy }))
    .filter(({ slotCount }) => slotCount > 0);
  if (groups.length === 0) {
    return (
      <EmptyState compact icon="calendar-blank-outline" title={t('reports.occupancy.empty')} />
    );
  }

  const describeOccupancy = (parts) => {
    const [count, booked, held] = ['slotCount', 'bookedCount', 'heldCount'].map((field) =>
      sumBy(parts, field),
    );
    return {
      value: `${calculatePercent(booked, count)}%`,
      progress: booked / count,
      caption: joinFacts([
        t('reports.occupancy.booked', { count, booked }),
        held && t('reports.occupancy.held', { held }),
      ]),
    };
  };
  const total = describeOccupancy(groups);
  return (
    <>
      <ReportHeadline label={t('reports.occupancy.total')} value={total.value}>
        <Text color="secondaryText">{total.caption}</Text>
      </ReportHeadline>
      <BarList
        rows={groups.map((group) => ({
          ...describeOccupancy([group]),
          label: t(`reports.occupancy.groups.${group.key}`),
          tone: group.key === 'muhurat' ? 'auspicious' : 'primary',
        }))}
      />
    </>
  );
}
