import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isLive } from '../../lib/domain/bookings';
import { selectFunctions } from '../../store/bookings';
import { usePermittedVenues, useRecords, useToday } from '../../store/hooks';
import { ListRow, Text } from '../ui';
import { BookingStatusPill, getBookingTone } from './BookingStatusPill';
import { describeBooking, getOtherYear, joinFacts } from './bookingText';

/** A booking in a list, which opens its detail. Other props go to `ListRow`. */
export function BookingRow({ booking, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const hasSeveralVenues = usePermittedVenues().length > 1;
  const { title, venueName, slotLabels, guests } = describeBooking(t, records, booking);
  const liveCount = selectFunctions(records, booking).filter(isLive).length;
  const size =
    isLive(booking) && liveCount > 1 ? t('bookings.functions.count', { count: liveCount }) : guests;

  return (
    <ListRow
      date={booking.date}
      tone={getBookingTone(booking, today)}
      title={title}
      subtitle={joinFacts([getOtherYear(booking.date, today), slotLabels, size])}
      trailing={<BookingStatusPill booking={booking} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      {...rowProps}
    >
      {hasSeveralVenues && <Text variant="caption">{venueName}</Text>}
    </ListRow>
  );
}
