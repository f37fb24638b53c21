import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BookingRow } from '../../../components/bookings/BookingRow';
import { MovedRoomsConflictNotice } from '../../../components/bookings/MovedRoomsConflictNotice';
import { useAppForm, useAsyncAction, useSubmit } from '../../../components/form';
import { Button, ListCard, Screen } from '../../../components/ui';
import { FIELD_GROUPS } from '../../../lib/sync/changes';
import { selectDraftTotals } from '../../../store/bookingDraft';
import {
  buildRoomReturnChanges,
  planResolution,
  planResolvedRooms,
  selectResolvedDraft,
} from '../../../store/bookingResolution';
import { useActions, useRecords, useToday } from '../../../store/hooks';
import { placementSchema } from './bookingSchema';
import { CancelRejectedButton } from './CancelRejectedButton';
import { OtherMovesNotice } from './OtherMovesNotice';
import { PlacementFields } from './PlacementFields';
import { RejectionReason } from './RejectionReason';
import { SaveFooter } from './SaveFooter';
import { useSlotConflicts } from './useSlotConflicts';

/** Offers another slot for a rejected booking, or else to cancel a new one or undo a move. */
export function ResolveBookingForm({ entry, booking, isNew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { saveMutation, resolveMutation, keepOriginal, createId } = useActions();
  const mutationId = entry.mutation.id;
  const form = useAppForm({
    schema: placementSchema,
    defaultValues: pick(booking, FIELD_GROUPS.booking),
  });
  const placement = useWatch({ control: form.control });
  const slotConflicts = useSlotConflicts({ ...placement, id: booking.id });
  const parent = records.get('booking', booking.parentBookingId);
  const draft = selectResolvedDraft(records, entry, { booking, placement });
  const move = { booking, date: placement.date };
  const roomConflicts = planResolvedRooms(records, entry, move).conflicts;

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    if (!(await slotConflicts.confirmRelease())) return false;
    const { changes, laterChanges } = planResolution(records, entry, {
      booking,
      placement: values,
      releasedHolds: slotConflicts.conflicts,
      today,
      createId,
    });
    await resolveMutation(mutationId, changes, laterChanges);
    // The queued rooms of a saved booking are not dependants, so the resolution leaves them behind.
    if (!isNew) await saveMutation(laterChanges);
    navigation.goBack();
  });

  const undoMove = useAsyncAction(async () => {
    const roomChanges = buildRoomReturnChanges(records, entry);
    await keepOriginal(mutationId);
    await saveMutation(roomChanges);
    navigation.goBack();
  });

  return (
    <Screen
      leading="close"
      title={t('bookings.resolve.title')}
      footer={
        <SaveFooter
          disabled={roomConflicts.length > 0}
          totals={!booking.isBlock && selectDraftTotals(records, draft, { booking, parent })}
          slotConflicts={slotConflicts}
          isSubmitting={isSubmitting}
          onSave={submit}
        />
      }
    >
      <ListCard>
        <BookingRow booking={booking} onPress={undefined} />
      </ListCard>
      <RejectionReason entry={entry} />
      <OtherMovesNotice entry={entry} booking={booking} />
      <PlacementFields form={form} booking={booking} slotConflicts={slotConflicts} />
      <MovedRoomsConflictNotice conflicts={roomConflicts} />
      {isNew ? (
        <CancelRejectedButton mutationId={mutationId} booking={booking} />
      ) : (
        <Button variant="secondary" label={t('bookings.resolve.keep')} onPress={undoMove.run} />
      )}
    </Screen>
  );
}
