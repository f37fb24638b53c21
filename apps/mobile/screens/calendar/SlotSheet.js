import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuspiciousDateNames } from '../../components/bookings/AuspiciousDateNames';
import { BookingRow } from '../../components/bookings/BookingRow';
import { formatSlotLabels, joinFacts } from '../../components/bookings/bookingText';
import { DateEnquiryRows } from '../../components/enquiries/DateEnquiryRows';
import { Button, Divider, ListRow, Sheet, Text } from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import { formatLongDate } from '../../lib/domain/dateFormat';
import { splitDate } from '../../lib/domain/dates';
import {
  selectConflictsOnDate,
  selectFreeVenues,
  selectSlotAvailability,
} from '../../store/calendar';
import { selectOpenEnquiriesOnDate } from '../../store/enquiries';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { formatFreeSlotCount } from './DayCell';
import { SlotRow } from './SlotRow';

/** The slots of `venues` on one date, with its enquiries and the other venues that are free. */
export function SlotSheet({ date, venues, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  const { venue: selectedVenue, venues: permittedVenues, selectVenue } = useVenueSelection();
  const sections = venues.map((venue) => ({
    venue,
    entries: selectSlotAvailability(records, venue.id, date),
  }));
  const slotStates = sections.flatMap(({ entries }) => entries.map(({ state }) => state));
  const enquiries = venues.flatMap(({ id }) => selectOpenEnquiriesOnDate(records, id, date));
  const otherVenues = permittedVenues.filter((venue) => !venues.includes(venue));
  const { year } = splitDate(date);
  const subtitle = joinFacts([
    year !== splitDate(today).year && year,
    formatFreeSlotCount(t, slotStates),
    enquiries.length > 0 && t('calendar.openEnquiries', { count: enquiries.length }),
  ]);

  function leaveTo(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet
      title={formatLongDate(t, date)}
      subtitle={subtitle}
      accessory={<AuspiciousDateNames date={date} venues={venues} />}
      onClose={onClose}
    >
      {selectConflictsOnDate(records, venues, date).map((booking) => (
        <BookingRow
          key={booking.id}
          booking={booking}
          onPress={() => leaveTo('BookingDetail', { bookingId: booking.id })}
        />
      ))}
      {sections.map(({ venue, entries }) => (
        <View key={venue.id}>
          {venues.length > 1 && <Text variant="label">{venue.name}</Text>}
          {entries.map((entry) => (
            <SlotRow key={entry.slot.id} date={date} entry={entry} onNavigate={leaveTo} />
          ))}
          <DateEnquiryRows
            venueId={venue.id}
            date={date}
            onOpen={(enquiryId) => leaveTo('EnquiryDetail', { enquiryId })}
          />
        </View>
      ))}
      <View>
        {selectFreeVenues(records, otherVenues, date).map(({ venue, slots }) => (
          <View key={venue.id}>
            <Divider />
            <ListRow
              icon="office-building-outline"
              tone="neutral"
              title={t('calendar.alsoFree', { venue: venue.name })}
              subtitle={formatSlotLabels(slots)}
              onPress={() => selectVenue(venue.id)}
            />
          </View>
        ))}
        {can('enquiry.write') && (
          <Button
            compact
            variant="text"
            icon="phone-plus-outline"
            label={t('calendar.addEnquiry')}
            onPress={() => leaveTo('EnquiryForm', { date, venueId: selectedVenue?.id })}
          />
        )}
      </View>
    </Sheet>
  );
}
