import { useTranslation } from 'react-i18next';

import { formatMonth } from '../../lib/domain/dateFormat';
import { getMonthKey } from '../../lib/domain/dates';
import { useWorkbookSharing } from '../sharing/useWorkbookSharing';
import { Button, ListCard, ListRow, SectionHeader, Text } from '../ui';

/** Shares the month's GSTR-1 workbook for each GSTIN of `venues`. */
export function GstReturnSection({ venues, period }) {
  const { t } = useTranslation();
  const month = getMonthKey(period.startDate);
  const gstins = [...new Set(venues.map(({ gstin }) => gstin))].filter(Boolean);
  const hasMonth = period.unit !== 'year';
  const hint = hasMonth ? t('reports.gst.workbookHint') : t('reports.gst.chooseMonth');
  return (
    <>
      <SectionHeader title={t('reports.gst.accountant')} />
      {hasMonth && (
        <ListCard>
          {gstins.map((gstin) => (
            <GstReturnRow key={gstin} gstin={gstin} month={month} />
          ))}
        </ListCard>
      )}
      <Text variant="caption">{gstins.length > 0 ? hint : t('reports.gst.noGstin')}</Text>
    </>
  );
}

function GstReturnRow({ gstin, month }) {
  const { t } = useTranslation();
  const { run, isRunning } = useWorkbookSharing(`GSTR1-${gstin}-${month}.xlsx`, (api) =>
    api.exports.exportGstr1({ gstin, month }),
  );
  return (
    <ListRow
      title={t('reports.gst.workbook', { month: formatMonth(t, month) })}
      subtitle={gstin}
      action={
        <Button
          compact
          label={t('common.share')}
          aria-label={t('reports.gst.share', { gstin })}
          loading={isRunning}
          onPress={run}
        />
      }
    />
  );
}
