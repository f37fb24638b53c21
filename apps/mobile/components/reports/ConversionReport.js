import { useTranslation } from 'react-i18next';

import { formatLostReason } from '../../lib/domain/enquiries';
import { calculatePercent } from '../../lib/domain/reports';
import { useRecords } from '../../store/hooks';
import { selectConversionReport } from '../../store/reports';
import { EmptyState, Row, Stat } from '../ui';
import { BarList, ReportHeadline } from './ReportParts';

const MAX_LISTED_REASONS = 10;

/** What became of a period's enquiries, by source, with the commonest reasons for losing them. */
export function ConversionReport({ scope }) {
  const { t } = useTranslation();
  const { count, wonCount, lostCount, bySource, lostReasons } = selectConversionReport(
    useRecords(),
    scope,
  );
  if (count === 0) {
    return (
      <EmptyState
        compact
        icon="phone-in-talk-outline"
        title={t('reports.enquiries.empty')}
        message={t('reports.emptyMessage')}
      />
    );
  }

  const sourceRows = bySource.map((group) => ({
    label: t(`enquiries.sources.${group.source}`),
    value: `${calculatePercent(group.wonCount, group.count)}%`,
    caption: t('reports.enquiries.won', { won: group.wonCount, total: group.count }),
    progress: group.wonCount / group.count,
    tone: 'success',
  }));
  const reasonRows = lostReasons.slice(0, MAX_LISTED_REASONS).map((group) => ({
    label: formatLostReason(t, group.reason),
    value: group.count,
    progress: group.count / lostCount,
    tone: 'danger',
  }));
  return (
    <>
      <ReportHeadline
        label={t('reports.enquiries.total')}
        value={`${calculatePercent(wonCount, count)}%`}
      >
        <Row wrap gap="lg" justify="space-between">
          <Stat label={t('reports.enquiries.received')} value={count} />
          <Stat label={t('enquiries.stages.won')} value={wonCount} color="success" />
          <Stat label={t('enquiries.stages.lost')} value={lostCount} color="danger" />
          <Stat label={t('enquiries.stages.open')} value={count - wonCount - lostCount} />
        </Row>
      </ReportHeadline>
      <BarList title={t('reports.enquiries.bySource')} rows={sourceRows} />
      <BarList title={t('reports.enquiries.lostReasons')} rows={reasonRows} />
    </>
  );
}
