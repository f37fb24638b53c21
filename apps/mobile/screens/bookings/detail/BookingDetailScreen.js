import { useTranslation } from 'react-i18next';

import { NotFoundState, Screen } from '../../../components/ui';
import { useRecords } from '../../../store/hooks';
import { BookingDetail } from './BookingDetail';

/** Shows a booking, or says that it no longer exists. */
export function BookingDetailScreen({ route }) {
  const { t } = useTranslation();
  const booking = useRecords().get('booking', route.params.bookingId);
  if (booking) return <BookingDetail key={booking.id} booking={booking} />;
  return (
    <Screen title={t('bookings.detail.title')}>
      <NotFoundState />
    </Screen>
  );
}
