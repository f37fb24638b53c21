import { useTranslation } from 'react-i18next';

import { getBookingStatus } from '../../lib/domain/bookings';
import { useToday } from '../../store/hooks';
import { Pill } from '../ui';

const STATUS_TONES = {
  tentative: 'warning',
  expired: 'danger',
  confirmed: 'primary',
  completed: 'success',
  cancelled: 'neutral',
  blocked: 'neutral',
};

/** Returns the tone of a booking's status, which is `danger` for one that the server rejected. */
export function getBookingTone(booking, today) {
  return booking.rejection ? 'danger' : STATUS_TONES[getBookingStatus(booking, today)];
}

/** A booking's status. A cloud marks one that is waiting to sync. */
export function BookingStatusPill({ booking }) {
  const { t } = useTranslation();
  const today = useToday();
  const status = booking.rejection ? booking.syncState : getBookingStatus(booking, today);
  const pendingIcon = booking.syncState === 'pending' ? 'cloud-upload-outline' : undefined;
  return (
    <Pill
      label={t(`bookings.statuses.${status}`)}
      tone={getBookingTone(booking, today)}
      icon={booking.rejection ? 'alert-circle-outline' : pendingIcon}
    />
  );
}
