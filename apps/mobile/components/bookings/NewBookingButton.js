import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../ui';

/** The floating button that opens an empty booking form. */
export function NewBookingButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingButton
      label={t('bookings.newBooking')}
      onPress={() => navigation.navigate('BookingForm')}
    />
  );
}
