import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingRow } from '../../components/bookings/BookingRow';
import { NewBookingButton } from '../../components/bookings/NewBookingButton';
import { NoBookingsState } from '../../components/bookings/NoBookingsState';
import { ChipGroup, List, NoResultsState, Screen, SearchField } from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { formatEventType } from '../../lib/domain/bookings';
import { formatMonth } from '../../lib/domain/dateFormat';
import { BOOKING_FILTERS, selectBookingList, selectHasBookings } from '../../store/bookingList';
import { usePermissions, useRecords, useToday } from '../../store/hooks';

/** Every booking, by date, with search and filters. */
export function BookingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  const { venueIds } = useVenueSelection();
  const filter = BOOKING_FILTERS.find((value) => value === route.params.filter) ?? 'upcoming';
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const bookings = useMemo(() => {
    const formatEvent = (eventType) => formatEventType(t, eventType);
    return selectBookingList(records, { venueIds, filter, searchText, today, formatEvent });
  }, [t, records, venueIds, filter, searchText, today]);
  const hasBookings = selectHasBookings(records, venueIds);
  const setFilter = (value) => navigation.setParams({ filter: value });

  const toolbar = (
    <>
      <SearchField
        value={typedText}
        placeholder={t('bookings.list.search')}
        onChangeText={setTypedText}
      />
      <ChipGroup
        scroll
        options={BOOKING_FILTERS.map((value) => ({ value, label: t(`bookings.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const noResults = (
    <NoResultsState
      actionIcon="filter-off-outline"
      actionLabel={filter !== 'all' && t('bookings.list.showAll')}
      onAction={() => setFilter('all')}
    />
  );

  return (
    <Screen
      scroll={false}
      title={t('bookings.list.title')}
      picker={<VenuePicker />}
      toolbar={hasBookings && toolbar}
      floatingButton={hasBookings && can('booking.write') && <NewBookingButton />}
    >
      <List
        key={filter}
        grouped
        data={bookings}
        getSectionTitle={(booking) => formatMonth(t, booking.date)}
        renderItem={({ item }) => <BookingRow booking={item} />}
        empty={hasBookings ? noResults : <NoBookingsState />}
      />
    </Screen>
  );
}
