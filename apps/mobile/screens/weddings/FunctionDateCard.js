import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuspiciousDateNames } from '../../components/bookings/AuspiciousDateNames';
import { describeBooking, joinFacts } from '../../components/bookings/bookingText';
import { DateField } from '../../components/form';
import { Card, ListRow, Notice, Pill } from '../../components/ui';
import { formatEventType, getBookingStatus } from '../../lib/domain/bookings';
import { formatWeekday } from '../../lib/domain/dateFormat';
import { useRecords, useToday } from '../../store/hooks';
import { spacing } from '../../theme';

/** One function's present date, its new `date`, and the `conflict` on that date if there is one. */
export function FunctionDateCard({ control, booking, date, conflict, onDateChange }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { venueName, slotLabels } = describeBooking(t, records, booking);
  const event = formatEventType(t, booking.eventType);
  const isFree = !conflict && date !== booking.date;

  return (
    <Card style={styles.card}>
      <ListRow
        date={booking.date}
        title={event}
        subtitle={joinFacts([venueName, slotLabels])}
        trailing={isFree && <Pill tone="success" icon="check" label={t('bookings.move.free')} />}
      />
      <DateField
        control={control}
        name={booking.id}
        label={t('bookings.move.newDate', { event })}
        hint={formatWeekday(t, date)}
        minimumDate={today}
        onValueChange={onDateChange}
      />
      <AuspiciousDateNames date={date} venueId={booking.venueId} />
      {conflict && (
        <Notice
          tone="danger"
          message={t(`bookings.conflict.reasons.${getBookingStatus(conflict, today)}`, {
            title: describeBooking(t, records, conflict).title,
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.sm },
});
