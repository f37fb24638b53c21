import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatBookingTitle } from '../../lib/domain/bookings';
import { useRecords } from '../../store/hooks';
import { ListRow } from '../ui';

/** A row that names the booking of `bookingId` and opens it. Other props go to `ListRow`. */
export function BillRow({ bookingId, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const booking = records.get('booking', bookingId);
  if (!booking) return null;
  return (
    <ListRow
      date={booking.date}
      title={formatBookingTitle(t, booking, records.get('customer', booking.customerId))}
      onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      {...rowProps}
    />
  );
}
