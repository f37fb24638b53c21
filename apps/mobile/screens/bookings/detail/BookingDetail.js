import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BillingSection } from '../../../components/billing/BillingSection';
import { describeBooking } from '../../../components/bookings/bookingText';
import { BookingArrangements } from '../../../components/bookings/BookingArrangements';
import { DuplicateFoodNotice } from '../../../components/catering/DuplicateFoodNotice';
import { Card, IconButton, Screen, Text } from '../../../components/ui';
import { getParentBookingId } from '../../../lib/domain/bookings';
import { selectFunctions } from '../../../store/bookings';
import { useRecords } from '../../../store/hooks';
import { useBookingAbilities } from '../useBookingAbilities';
import { BookingItems } from './BookingItems';
import { BookingMenu } from './BookingMenu';
import { BookingNotices } from './BookingNotices';
import { BookingShortcuts } from './BookingShortcuts';
import { BookingSummary } from './BookingSummary';
import { FunctionTimeline } from './FunctionTimeline';
import { useBookingFooter } from './useBookingFooter';
import { useStatusActions } from './useStatusActions';

/** One function of a booking, with the money and the timeline of its whole wedding. */
export function BookingDetail({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const getAbilities = useBookingAbilities();
  const functions = selectFunctions(records, booking);
  const statusActions = useStatusActions(booking, functions);
  const footer = useBookingFooter(booking, statusActions);
  const { canEdit } = getAbilities(booking);
  const openForm = () => navigation.push('BookingForm', { bookingId: booking.id });

  return (
    <Screen
      refreshable
      title={describeBooking(t, records, booking).title}
      footer={footer}
      actions={
        <>
          {canEdit && (
            <IconButton
              icon="pencil-outline"
              label={t('bookings.form.editTitle')}
              onPress={openForm}
            />
          )}
          <BookingMenu booking={booking} functions={functions} statusActions={statusActions} />
        </>
      }
    >
      <BookingSummary booking={booking} />
      <BookingNotices booking={booking} functions={functions} />
      <DuplicateFoodNotice bookingId={booking.id} />
      {!booking.isBlock && (
        <>
          <BookingShortcuts booking={booking} />
          {functions.length > 1 && <FunctionTimeline booking={booking} functions={functions} />}
          <BookingItems booking={booking} onEdit={canEdit ? openForm : undefined} />
          <BookingArrangements bookingId={booking.id} />
          <BillingSection bookingId={getParentBookingId(booking)} />
        </>
      )}
      {booking.note ? (
        <Card>
          <Text variant="label">{t('common.note')}</Text>
          <Text selectable>{booking.note}</Text>
        </Card>
      ) : null}
      {statusActions.scopePicker}
    </Screen>
  );
}
