import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventTypeField } from '../../../components/bookings/EventTypeField';
import { MovedRoomsConflictNotice } from '../../../components/bookings/MovedRoomsConflictNotice';
import { UnmovedRoomsNotice } from '../../../components/bookings/UnmovedRoomsNotice';
import { CustomerField } from '../../../components/customers/CustomerField';
import { useDiscardGuard, useSubmit } from '../../../components/form';
import { NotFoundState, Notice, Screen } from '../../../components/ui';
import {
  buildEditedBookingChanges,
  buildHoldReleaseChanges,
  buildNewBookingChanges,
  planDraftMove,
} from '../../../store/bookingChanges';
import { selectFunctions, selectHasMoneyRecords } from '../../../store/bookings';
import { useActions, useRecords, useToday } from '../../../store/hooks';
import { PlacementFields } from './PlacementFields';
import { PricingFields } from './PricingFields';
import { SaveFooter } from './SaveFooter';
import { StatusFields } from './StatusFields';
import { useBookingForm } from './useBookingForm';
import { useSlotConflicts } from './useSlotConflicts';

/** The fields of a booking. `booking` is the one being edited; `parent` is set for a function. */
export function BookingForm({ title, params, booking, parent, defaultVenueId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { saveMutation, createId } = useActions();
  const { bookingId, form, draft, initialDraft, venue, totals, handlePlacementChange } =
    useBookingForm({
      params,
      booking,
      parent,
      defaultVenueId,
    });
  const parentBookingId = params.parentBookingId ?? booking?.parentBookingId;
  const slotConflicts = useSlotConflicts({ ...draft, id: bookingId });
  const isCustomerLocked =
    Boolean(parentBookingId ?? params.enquiryId) ||
    (booking && selectHasMoneyRecords(records, selectFunctions(records, booking)));
  const context = { ...params, bookingId, initialDraft, today, createId };
  const move = planDraftMove(records, draft, context);
  const hasRoomConflicts = move.roomConflicts.length > 0;
  const isMovingRooms = move.changes.some(({ entity }) => entity === 'roomAssignment');

  useDiscardGuard(form);
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    if (!(await slotConflicts.confirmRelease())) return false;
    const changes = booking
      ? buildEditedBookingChanges(records, values, context)
      : buildNewBookingChanges(records, values, context);
    await saveMutation([...buildHoldReleaseChanges(slotConflicts.conflicts), ...changes]);
    if (booking || parent) navigation.goBack();
    else navigation.replace('BookingDetail', { bookingId });
  });

  if (!venue) {
    return (
      <Screen leading="close" title={title}>
        <NotFoundState />
      </Screen>
    );
  }
  return (
    <Screen
      leading="close"
      title={title}
      footer={
        <SaveFooter
          disabled={hasRoomConflicts}
          totals={totals}
          slotConflicts={slotConflicts}
          isSubmitting={isSubmitting}
          onSave={submit}
        />
      }
    >
      <CustomerField
        autoFocus
        form={form}
        venueStateCode={venue.stateCode}
        isLocked={isCustomerLocked}
      />
      <PlacementFields
        form={form}
        booking={{ id: bookingId, parentBookingId }}
        slotConflicts={slotConflicts}
        onChange={handlePlacementChange}
      />
      <MovedRoomsConflictNotice conflicts={move.roomConflicts} />
      {booking && draft.date !== booking.date && <UnmovedRoomsNotice bookingIds={[bookingId]} />}
      {isMovingRooms && !hasRoomConflicts && (
        <Notice tone="primary" icon="bed-outline" message={t('bookings.form.roomsMove')} />
      )}
      <EventTypeField control={form.control} name="eventType" />
      <PricingFields form={form} draft={draft} venue={venue} hasDiscount={!parentBookingId} />
      <StatusFields control={form.control} draft={draft} isNew={!booking} />
    </Screen>
  );
}
