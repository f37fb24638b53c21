import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, useAsyncAction } from '../../components/form';
import { RoomOverlapNotice } from '../../components/rooms/RoomOverlapNotice';
import { StayRow } from '../../components/rooms/StayRow';
import { useDiscardChange } from '../../components/sync/useDiscardChange';
import { Button, ChipGroup, EmptyState, ListCard, Notice, Screen } from '../../components/ui';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { formatDateRange } from '../../lib/domain/dateFormat';
import { formatRoomType } from '../../lib/domain/rooms';
import { mergeChanges } from '../../lib/sync/changes';
import { findRejectedChange } from '../../lib/sync/rejections';
import { useActions, usePermittedVenues, useQueueEntry, useRecords } from '../../store/hooks';
import { buildAssignmentRemoval, buildRoomReplacement } from '../../store/roomAssignments';
import { selectReplacementRooms, selectRoomConflicts } from '../../store/rooms';

/** Settles a room assignment that the server refused because another phone took the room first. */
export function ResolveRoomScreen({ route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const entry = useQueueEntry(route.params.mutationId);
  const change = entry?.rejection && findRejectedChange(entry);
  const assignment = records.get('roomAssignment', change?.id);
  if (assignment) {
    return <RoomResolution mutation={entry.mutation} change={change} assignment={assignment} />;
  }
  return (
    <Screen title={t('rooms.resolve.title')}>
      <EmptyState
        icon="check-circle-outline"
        title={t('rooms.resolve.doneTitle')}
        message={t('rooms.resolve.doneMessage')}
      />
    </Screen>
  );
}

function RoomResolution({ mutation, change, assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resolveMutation } = useActions();
  const records = useRecords();
  const venueIds = usePermittedVenues().map(({ id }) => id);
  const [chosenRoomId, setChosenRoomId] = useState(null);
  const discardChange = useDiscardChange();
  const room = records.get('room', assignment.roomId);
  const booking = records.get('booking', assignment.bookingId);
  const conflicts = selectRoomConflicts(records, [assignment]);
  const freeRooms = selectReplacementRooms(records, { venueIds, assignment });
  const roomId = freeRooms.find(({ id }) => id === chosenRoomId)?.id;
  const otherChanges = mergeChanges(mutation.changes, buildAssignmentRemoval(records, assignment));
  const isCreation = change.operation === 'create';

  const { run: resolveWith, isRunning } = useAsyncAction(async (changes) => {
    await resolveMutation(mutation.id, changes);
    navigation.goBack();
  });
  const { run: undoChange } = useAsyncAction(async () => {
    if (await discardChange(mutation.id)) navigation.goBack();
  });

  return (
    <Screen
      title={t('rooms.resolve.title')}
      subtitle={
        booking && formatBookingTitle(t, booking, records.get('customer', booking.customerId))
      }
      footer={
        <Button
          label={t('rooms.resolve.submit')}
          disabled={!roomId}
          loading={isRunning}
          onPress={() =>
            resolveWith(buildRoomReplacement(records, mutation.changes, { assignment, roomId }))
          }
        />
      }
    >
      <RoomOverlapNotice conflicts={conflicts} />
      {conflicts.length === 0 && (
        <Notice
          tone="warning"
          title={t('rooms.resolve.takenTitle', { number: room.number })}
          message={t('rooms.resolve.takenMessage')}
        />
      )}
      <ListCard>
        <StayRow assignment={{ ...assignment, rejection: undefined }} room={room} />
      </ListCard>
      <Field
        label={t('rooms.resolve.choose', {
          dates: formatDateRange(t, assignment.checkIn, assignment.checkOut),
        })}
        warning={freeRooms.length === 0 && t('rooms.resolve.noneFree')}
      >
        <ChipGroup
          value={roomId}
          onChange={setChosenRoomId}
          options={freeRooms.map(({ id, number, type }) => ({
            value: id,
            label: `${number} · ${formatRoomType(t, type)}`,
          }))}
        />
      </Field>
      <Button
        variant="dangerText"
        label={t('rooms.resolve.drop')}
        onPress={() => (otherChanges.length > 0 ? resolveWith(otherChanges) : undoChange())}
      />
      {!isCreation && (
        <Button variant="text" label={t('rooms.resolve.undo')} onPress={undoChange} />
      )}
    </Screen>
  );
}
