import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { selectBookingSlots } from '../../store/bookings';
import { useRecords } from '../../store/hooks';
import { describeBooking, formatSlotLabels, joinFacts } from '../bookings/bookingText';
import { ListRow, Text } from '../ui';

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
export function ImportRow({ row }) {
  const { t } = useTranslation();
  const records = useRecords();
  const {
    rowNumber,
    customerName,
    date,
    venueId,
    slotIds = [],
    totalPaise,
    advancePaise,
    problem,
  } = row;
  return (
    <ListRow
      title={joinFacts([t('import.row', { number: rowNumber }), customerName])}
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
    </ListRow>
  );
}
