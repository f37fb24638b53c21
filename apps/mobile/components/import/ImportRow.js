import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { selectBookingSlots } from '../../store/bookings';
import { selectSortedSlots } from '../../store/calendar';
import { useRecords } from '../../store/hooks';
import { describeBooking, formatSlotLabels, joinFacts } from '../bookings/bookingText';
import { ListRow, Text } from '../ui';

// The server reads these forms in every language.
const FULL_DAY = 'Full day';
const EXAMPLES = {
  date: '12-Feb-2027',
  phone: '90000 00001',
  guests: '300',
  status: 'Confirmed, Tentative, Cancelled',
  total: '1,00,000',
  advance: '25,000',
  balance: '75,000',
};

/** Returns a value that the server would accept in place of the problem's cell, if there is one. */
function selectExample(records, { code, field }, venueId) {
  if (['slot_taken', 'slot_taken_in_file', 'balance_mismatch'].includes(code)) return undefined;
  if (field !== 'slot') return EXAMPLES[field];
  const slots = selectSortedSlots(records, venueId).filter(({ archived }) => !archived);
  return formatSlotLabels([...slots, { label: FULL_DAY }]);
}

function describeRemedy(t, records, { problem, venueId }, hasUnusedColumns) {
  // Excel's plain CSV format saves each letter of an Indic script as a question mark.
  if (problem.value?.includes('??')) return t('errors.file_encoding');
  if (hasUnusedColumns && problem.code === 'missing_value') return t('import.chooseColumn');
  const example = selectExample(records, problem, venueId);
  return example && t('import.writeLike', { example });
}

function describeProblem(t, records, { code, field, value, conflictingId, conflictingRowNumber }) {
  const booking = records.get('booking', conflictingId);
  return t(`import.problems.${code}`, {
    value,
    field: field && t(`import.fields.${field}`),
    row: conflictingRowNumber,
    booking: booking ? describeBooking(t, records, booking).title : t('import.anotherBooking'),
  });
}

/** A row of the file as the server read it, with the cause if it cannot be imported. */
export function ImportRow({ row, hasUnusedColumns }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { sheetName, date, venueId, slotIds = [], totalPaise, advancePaise, problem } = row;
  const remedy = problem && describeRemedy(t, records, row, hasUnusedColumns);
  return (
    <ListRow
      title={joinFacts([sheetName, t('import.row', { number: row.rowNumber }), row.customerName])}
      subtitle={joinFacts([
        date && formatDate(t, date),
        records.list('venue').length > 1 && records.get('venue', venueId)?.name,
        formatSlotLabels(selectBookingSlots(records, { slotIds })),
        advancePaise && t('import.advance', { amount: formatRupees(advancePaise) }),
      ])}
      value={totalPaise ? formatRupees(totalPaise) : undefined}
    >
      {problem && (
        <Text variant="captionStrong" color="danger">
          {describeProblem(t, records, problem)}
        </Text>
      )}
      {remedy ? <Text variant="caption">{remedy}</Text> : null}
    </ListRow>
  );
}
