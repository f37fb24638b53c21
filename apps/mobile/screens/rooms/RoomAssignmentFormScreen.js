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
import { Screen } from '../../components/ui';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, usePermittedVenues, useRecords, useToday } from '../../store/hooks';
import {
  buildAssignmentCreation,
  buildAssignmentRemoval,
  buildAssignmentUpdate,
} from '../../store/roomAssignments';
import { selectRoomAvailability } from '../../store/rooms';
import { assignmentSchema, buildAssignmentValues, calculateStayCharge } from './assignmentForm';

/** Assigns one or more rooms to a booking, or edits one assignment. */
export function RoomAssignmentFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { snackbar } = useServices();
  const { saveMutation, createId } = useActions();
  const records = useRecords();
  const venues = usePermittedVenues();
  const today = useToday();
  const params = route.params ?? {};
  const [assignment] = useState(() => records.get('roomAssignment', params.assignmentId));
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
    snackbar.show(t('rooms.form.saved', { count: roomIds.length }));
    navigation.goBack();
  });

  // Once saved, the new assignments take their own rooms.
  const chosenConflicts = isSubmitting
    ? []
    : conflicts.filter(({ room }) => roomIds.includes(room.id));
  const number = records.get('room', assignment?.roomId)?.number;
  const title = assignment ? t('rooms.roomName', { number }) : t('rooms.assign');
  if (rooms.length === 0) {
    return (
      <Screen title={title} leading="close">
        <NoRoomsState venueId={records.get('booking', values.bookingId)?.venueId ?? venueIds[0]} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      leading="close"
      footer={
        <AmountFooter
          amountLabel={t('rooms.form.charge')}
          amountPaise={calculateStayCharge(records, values)}
          label={t('common.save')}
          disabled={chosenConflicts.length > 0}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <StayFields
        form={form}
        venueIds={venueIds}
        isBookingFixed={Boolean(assignment ?? params.bookingId)}
      />
      <RoomOverlapNotice conflicts={chosenConflicts} />
      <RoomChoiceField
        control={control}
        name="roomIds"
        rooms={rooms}
        takenRoomIds={new Set(conflicts.map(({ room }) => room.id))}
        multiple={!assignment}
      />
      <GuestFields control={control} />
      {assignment && (
        <RemovalButton
          form={form}
          label={t('rooms.form.remove')}
          title={t('rooms.form.removeTitle', { number })}
          message={t('rooms.form.removeMessage')}
          buildChanges={() => buildAssignmentRemoval(records, assignment)}
        />
      )}
    </Screen>
  );
}
