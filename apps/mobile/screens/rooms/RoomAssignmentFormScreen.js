import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountFooter,
  RemovalButton,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { GuestFields } from '../../components/rooms/GuestFields';
import { NoRoomsState } from '../../components/rooms/NoRoomsState';
import { RoomChoiceField } from '../../components/rooms/RoomChoiceField';
import { RoomOverlapNotice } from '../../components/rooms/RoomOverlapNotice';
import { StayFields } from '../../components/rooms/StayFields';
import { EmptyState, NotFoundState, Notice, Screen } from '../../components/ui';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, usePermittedVenues, useRecords, useToday } from '../../store/hooks';
import {
  buildAssignmentCreation,
  buildAssignmentRemoval,
  buildAssignmentUpdate,
} from '../../store/roomAssignments';
import { selectRoomAvailability } from '../../store/rooms';
import { selectSourceLine } from '../../store/sourceLines';
import { assignmentSchema, buildAssignmentValues, calculateStayCharge } from './assignmentForm';

/** Assigns one or more rooms to a booking, or edits one assignment. */
export function RoomAssignmentFormScreen({ route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const params = route.params;
  const [assignment] = useState(() => records.get('roomAssignment', params.assignmentId));
  const booking = records.get('booking', assignment?.bookingId ?? params.bookingId);
  const isMissing = params.assignmentId ? !assignment : params.bookingId && !booking;
  if (!isMissing && booking?.status !== 'cancelled') {
    return <RoomAssignmentForm params={params} assignment={assignment} booking={booking} />;
  }
  return (
    <Screen title={t('rooms.title')}>
      {isMissing ? (
        <NotFoundState />
      ) : (
        <EmptyState icon="calendar-remove-outline" title={t('errors.booking_cancelled')} />
      )}
    </Screen>
  );
}

/** `booking` is undefined while the form chooses it, and when it is at a venue that the member cannot see. */
function RoomAssignmentForm({ params, assignment, booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const { saveMutation, createId } = useActions();
  const records = useRecords();
  const venues = usePermittedVenues();
  const today = useToday();
  const form = useAppForm({
    schema: assignmentSchema,
    defaultValues: buildAssignmentValues(records, { ...params, assignment, today }),
  });
  const { control } = form;
  const values = useWatch({ control });
  const { checkIn, checkOut, roomIds } = values;
  const venueIds = useMemo(() => venues.map(({ id }) => id), [venues]);
  const { rooms, conflicts } = useMemo(
    () => selectRoomAvailability(records, { venueIds, assignment, checkIn, checkOut }),
    [records, venueIds, assignment, checkIn, checkOut],
  );
  useDiscardGuard(form);

  const { submit, isSubmitting } = useSubmit(form, async (savedValues) => {
    await saveMutation(
      assignment
        ? buildAssignmentUpdate(records, assignment, savedValues)
        : buildAssignmentCreation(records, savedValues, createId),
    );
    snackbar.show(
      assignment ? t('common.saved') : t('rooms.form.saved', { count: roomIds.length }),
    );
    navigation.goBack();
  });

  // Once saved, the new assignments take their own rooms.
  const chosenConflicts = isSubmitting
    ? []
    : conflicts.filter(({ room }) => roomIds.includes(room.id));
  const number = records.get('room', assignment?.roomId)?.number;
  const title = assignment ? t('rooms.roomName', { number }) : t('rooms.assign');
  const isBookingHidden = Boolean(assignment) && !booking;
  const isBilled = isBookingHidden || (assignment && selectSourceLine(records, assignment));
  const chargesGst = records.get(
    'venue',
    records.get('booking', values.bookingId)?.venueId,
  )?.chargesGst;
  if (rooms.length === 0) {
    return (
      <Screen title={title} leading="close">
        <NoRoomsState
          venueId={venueIds.includes(booking?.venueId) ? booking.venueId : venueIds[0]}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={
        booking && formatBookingTitle(t, booking, records.get('customer', booking.customerId))
      }
      leading="close"
      footer={
        <AmountFooter
          amountLabel={chargesGst === false ? t('items.amount') : t('rooms.form.charge')}
          amountPaise={calculateStayCharge(records, values)}
          label={t('common.save')}
          disabled={chosenConflicts.length > 0}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {isBookingHidden && (
        <Notice icon="information-outline" message={t('rooms.form.otherVenueBooking')} />
      )}
      <StayFields
        form={form}
        venueIds={venueIds}
        isBookingFixed={Boolean(assignment ?? booking)}
        hasChosenNight={Boolean(params.roomId)}
      />
      <RoomOverlapNotice conflicts={chosenConflicts} advice={t('rooms.overlap.advice')} />
      <RoomChoiceField
        control={control}
        name="roomIds"
        rooms={rooms}
        takenRoomIds={new Set(conflicts.map(({ room }) => room.id))}
        multiple={!assignment}
      />
      <GuestFields control={control} canPrice={!isBookingHidden} />
      {assignment && (
        <RemovalButton
          form={form}
          label={t('rooms.form.remove')}
          title={t('rooms.form.removeTitle', { number })}
          message={isBilled ? t('rooms.form.removeMessage') : t('catering.deleteUnbilledMessage')}
          buildChanges={() => buildAssignmentRemoval(records, assignment)}
        />
      )}
    </Screen>
  );
}
