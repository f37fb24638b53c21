import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BalanceStrip } from '../../../components/billing/BalanceStrip';
import { AuspiciousDateNames } from '../../../components/bookings/AuspiciousDateNames';
import { BookingStatusPill, getBookingTone } from '../../../components/bookings/BookingStatusPill';
import { describeBooking, getOtherYear, joinFacts } from '../../../components/bookings/bookingText';
import { Card, ListRow, Text } from '../../../components/ui';
import { getParentBookingId } from '../../../lib/domain/bookings';
import { formatTimeRange, formatWeekday } from '../../../lib/domain/dateFormat';
import { getSlotSpan } from '../../../lib/domain/slots';
import { selectBookingSlots } from '../../../store/bookings';
import { useRecords, useToday } from '../../../store/hooks';
import { spacing } from '../../../theme';

/** When and where a function takes place, its status, and what its wedding owes. */
export function BookingSummary({ booking }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { venueName, slotLabels, guests } = describeBooking(t, records, booking);
  const slots = selectBookingSlots(records, booking);
  const span = slots.length > 0 && getSlotSpan(slots);

  return (
    <Card style={styles.card}>
      <ListRow
        date={booking.date}
        tone={getBookingTone(booking, today)}
        title={joinFacts([formatWeekday(t, booking.date), slotLabels])}
        subtitle={joinFacts([
          getOtherYear(booking.date, today),
          span && formatTimeRange(t, span.start, span.end),
        ])}
        trailing={<BookingStatusPill booking={booking} />}
      >
        <Text variant="caption">{joinFacts([venueName, guests])}</Text>
      </ListRow>
      {!booking.isBlock && (
        <>
          <AuspiciousDateNames date={booking.date} venueId={booking.venueId} />
          <BalanceStrip bookingId={getParentBookingId(booking)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.sm },
});
