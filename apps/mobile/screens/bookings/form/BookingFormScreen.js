import { useTranslation } from 'react-i18next';

import { NotFoundState, NotPermittedState, Screen } from '../../../components/ui';
import { useVenueSelection } from '../../../components/venues';
import { useRecords } from '../../../store/hooks';
import { useBookingAbilities } from '../useBookingAbilities';
import { BookingForm } from './BookingForm';

/** Creates or edits a booking, once the records that its route names are known to exist. */
export function BookingFormScreen({ route }) {
  const { t } = useTranslation();
  const params = route.params;
  const records = useRecords();
  const getAbilities = useBookingAbilities();
  const { venue } = useVenueSelection({ allowAll: false });
  const booking = records.get('booking', params.bookingId);
  const parent = records.get('booking', params.parentBookingId ?? booking?.parentBookingId);

  const newTitle = params.parentBookingId ? t('bookings.functions.add') : t('bookings.newBooking');
  const title = params.bookingId ? t('bookings.form.editTitle') : newTitle;
  const isMissing =
    !venue ||
    (params.bookingId && (!booking || booking.status === 'cancelled')) ||
    (params.parentBookingId && !parent) ||
    (params.enquiryId && !records.get('enquiry', params.enquiryId));

  if (isMissing || (booking && !getAbilities(booking).canEdit)) {
    return (
      <Screen leading="close" title={title}>
        {isMissing ? <NotFoundState /> : <NotPermittedState />}
      </Screen>
    );
  }
  return (
    <BookingForm
      title={title}
      params={params}
      booking={booking}
      parent={parent}
      defaultVenueId={venue.id}
    />
  );
}
