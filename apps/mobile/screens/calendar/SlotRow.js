import { useTranslation } from 'react-i18next';

import { BookingStatusPill, getBookingTone } from '../../components/bookings/BookingStatusPill';
import { describeBooking, joinFacts } from '../../components/bookings/bookingText';
import { Button, ListRow } from '../../components/ui';
import { isHoldExpired } from '../../lib/domain/bookings';
import { formatTimeRange } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { getSlotIcon } from '../../lib/domain/slots';
import { usePermissions, useRecords, useToday } from '../../store/hooks';

/** One slot of the slot sheet: its booking, or its hours and rate with New booking. */
export function SlotRow({ date, entry: { slot, booking, ratePaise }, onNavigate }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  const openForm = () =>
    onNavigate('BookingForm', { venueId: slot.venueId, date, slotIds: [slot.id] });

  if (!booking) {
    const hours = formatTimeRange(t, slot.start, slot.end);
    return (
      <ListRow
        icon={getSlotIcon(slot)}
        tone="success"
        title={t('calendar.slotStates.free', { slot: slot.label })}
        subtitle={joinFacts([hours, ratePaise && formatRupees(ratePaise)])}
        trailing={
          can('booking.write') && (
            <Button
              compact
              label={t('bookings.newBooking')}
              aria-label={t('calendar.bookSlot', { slot: slot.label })}
              onPress={openForm}
            />
          )
        }
      />
    );
  }

  const { title, guests } = describeBooking(t, records, booking);
  const canRelease =
    isHoldExpired(booking, today) && can('booking.confirm') && can('booking.write');
  return (
    <>
      <ListRow
        icon={booking.isBlock ? 'lock-outline' : getSlotIcon(slot)}
        tone={getBookingTone(booking, today)}
        title={title}
        subtitle={joinFacts([slot.label, guests])}
        trailing={<BookingStatusPill booking={booking} />}
        onPress={() => onNavigate('BookingDetail', { bookingId: booking.id })}
      />
      {canRelease && (
        <Button
          compact
          variant="secondary"
          label={t('bookings.release.action')}
          onPress={openForm}
        />
      )}
    </>
  );
}
