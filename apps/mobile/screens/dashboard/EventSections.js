import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BalancePill } from '../../components/billing/BalancePill';
import { BookingRow } from '../../components/bookings/BookingRow';
import { BookingStatusPill } from '../../components/bookings/BookingStatusPill';
import { describeBooking, joinFacts } from '../../components/bookings/bookingText';
import { ListCard, ListRow, SectionHeader, Text } from '../../components/ui';
import { formatTimeRange } from '../../lib/domain/dateFormat';
import { getSlotIcon, getSlotSpan } from '../../lib/domain/slots';
import { selectBookingSlots } from '../../store/bookings';
import { selectEventsOnDate, selectUpcomingEvents } from '../../store/dashboard';
import { usePermissions, useRecords, useToday } from '../../store/hooks';

const MAX_TODAY_ROW_COUNT = 6;

/** Today's events with what each still owes. Staff also get the day's kitchen sheet. */
export function TodaySection({ venueIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { canSeePrices } = usePermissions();
  const events = selectEventsOnDate(useRecords(), venueIds, today);
  const hiddenCount = events.length - MAX_TODAY_ROW_COUNT;

  return (
    <>
      <SectionHeader
        title={t('dates.today')}
        actionLabel={events.length > 0 && t('dashboard.eventSheets')}
        onAction={() => navigation.navigate('EventSheet', { date: today })}
      />
      <ListCard>
        {events.slice(0, MAX_TODAY_ROW_COUNT).map((booking) => (
          <TodayRow key={booking.id} booking={booking} showsVenue={venueIds.length > 1} />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('dashboard.moreEvents', { count: hiddenCount })}
            onPress={() => navigation.navigate('Bookings', { filter: 'today' })}
          />
        )}
        {events.length === 0 && (
          <ListRow icon="coffee-outline" tone="neutral" title={t('dashboard.noEventsToday')} />
        )}
        {events.length > 0 && !canSeePrices && (
          <ListRow
            icon="chef-hat"
            title={t('dashboard.kitchenSheet')}
            onPress={() => navigation.navigate('KitchenSheet', { date: today })}
          />
        )}
      </ListCard>
    </>
  );
}

function TodayRow({ booking, showsVenue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const { title, venueName, guests } = describeBooking(t, records, booking);
  const slots = selectBookingSlots(records, booking);
  const span = slots.length > 0 && getSlotSpan(slots);
  const statusPill = <BookingStatusPill booking={booking} />;
  const isFirm = booking.status !== 'tentative' && !booking.rejection;
  return (
    <ListRow
      icon={span ? getSlotIcon(span) : 'party-popper'}
      title={title}
      subtitle={joinFacts([span && formatTimeRange(t, span.start, span.end), guests])}
      trailing={isFirm ? <BalancePill bookingId={booking.id} fallback={statusPill} /> : statusPill}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      {showsVenue && <Text variant="caption">{venueName}</Text>}
    </ListRow>
  );
}

/** The next few events after today. */
export function UpcomingSection({ venueIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = selectUpcomingEvents(useRecords(), venueIds, useToday());
  if (events.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('dashboard.comingUp')}
        actionLabel={t('dashboard.allBookings')}
        onAction={() => navigation.navigate('Bookings', { filter: 'upcoming' })}
      />
      <ListCard>
        {events.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
    </>
  );
}
