import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getParentBookingId } from '../../lib/domain/bookings';
import { usePermittedVenues, useRecords, useToday } from '../../store/hooks';
import { ListRow } from '../ui';
import { BookingStatusPill, getBookingTone } from './BookingStatusPill';
import { describeBooking, joinFacts } from './bookingText';

/** A booking in a list, which opens its detail. Other props go to `ListRow`. */
export function BookingRow({ booking, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const hasSeveralVenues = usePermittedVenues().length > 1;
  const { title, venueName, slotLabels, guests } = describeBooking(t, records, booking);
  const childCount = records
    .listBy('booking', 'parentBookingId', getParentBookingId(booking))
    .filter(({ status }) => status !== 'cancelled').length;
  const size = childCount > 0 ? t('bookings.functions.count', { count: childCount + 1 }) : guests;

  return (
    <ListRow
      date={booking.date}
      tone={getBookingTone(booking, today)}
      title={title}
      subtitle={joinFacts([hasSeveralVenues && venueName, slotLabels, size])}
      trailing={<BookingStatusPill booking={booking} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      {...rowProps}
    />
  );
}
