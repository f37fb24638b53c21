import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { getStateTaxName } from '../../lib/domain/states';
import { useRecords } from '../../store/hooks';
import { selectGstReport } from '../../store/reports';
import { Card, EmptyState, KeyValueRow, SectionHeader } from '../ui';
import { GstReturnSection } from './GstReturnSection';
import { ReportHeadline } from './ReportParts';

const formatExact = (paise) => formatRupees(paise, { showPaise: true });

/** The tax stored on a period's invoices and credit notes, by rate, and the accountant's workbook. */
export function GstReport({ scope }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { invoiceCount, voidCount, creditNoteCount, rates, totals } = selectGstReport(
    records,
    scope,
  );
  const venues = scope.venueIds.map((venueId) => records.get('venue', venueId));
  const stateTaxName = [...new Set(venues.map(({ stateCode }) => getStateTaxName(stateCode)))].join(
    ' / ',
  );

  const renderAmounts = ({ taxablePaise, cgst, sgst, igst }) =>
    [
      [t('reports.gst.taxable'), taxablePaise],
      ['CGST', cgst],
      [stateTaxName, sgst],
      ['IGST', igst],
    ]
      .filter(([, paise]) => paise !== 0)
      .map(([label, paise]) => (
        <KeyValueRow key={label} label={label} value={formatExact(paise)} />
      ));

  return (
    <>
      {invoiceCount + voidCount + creditNoteCount === 0 ? (
        <EmptyState
          compact
          icon="file-document-outline"
          title={t('reports.gst.empty')}
          message={t('reports.emptyMessage')}
        />
      ) : (
        <ReportHeadline
          label={t('reports.gst.total')}
          value={formatExact(totals.cgst + totals.sgst + totals.igst)}
        >
          {renderAmounts(totals)}
          <KeyValueRow label={t('reports.gst.invoices')} value={invoiceCount} />
          {voidCount > 0 && <KeyValueRow label={t('reports.gst.void')} value={voidCount} />}
          {creditNoteCount > 0 && (
            <KeyValueRow label={t('reports.gst.creditNotes')} value={creditNoteCount} />
          )}
        </ReportHeadline>
      )}
      <GstReturnSection venues={venues} period={scope.period} />
      {rates.map((rate) => (
        <Fragment key={rate.gstRatePct}>
          <SectionHeader title={t('reports.gst.rate', { rate: rate.gstRatePct })} />
          <Card>{renderAmounts(rate)}</Card>
        </Fragment>
      ))}
    </>
  );
}
