import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BookingRow } from '../../../components/bookings/BookingRow';
import { useAppForm, useAsyncAction, useSubmit } from '../../../components/form';
import { Button, ListCard, Screen, Text, useConfirm } from '../../../components/ui';
import { getErrorKey } from '../../../lib/api/errors';
import { calculatePaidPaise } from '../../../lib/domain/balance';
import { formatRupees } from '../../../lib/domain/money';
import { FIELD_GROUPS } from '../../../lib/sync/changes';
import { selectDraftTotals } from '../../../store/bookingDraft';
import { buildResolutionChanges, selectResolvedDraft } from '../../../store/bookingResolution';
import { useActions, useRecords } from '../../../store/hooks';
import { placementSchema } from './bookingSchema';
import { PlacementFields } from './PlacementFields';
import { SaveFooter } from './SaveFooter';
import { useSlotConflicts } from './useSlotConflicts';

/** Offers another slot for a rejected booking, or else to cancel a new one or undo a move. */
export function ResolveBookingForm({ entry, booking, isNew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const confirm = useConfirm();
  const { resolveMutation, cancelRejectedBooking, keepOriginal, createId } = useActions();
  const mutationId = entry.mutation.id;
  const form = useAppForm({
    schema: placementSchema,
    defaultValues: pick(booking, FIELD_GROUPS.booking),
  });
  const placement = useWatch({ control: form.control });
  const slotConflicts = useSlotConflicts({ ...placement, id: booking.id });
  const parent = records.get('booking', booking.parentBookingId);
  const draft = selectResolvedDraft(records, booking, placement);

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    if (!(await slotConflicts.confirmRelease())) return false;
    const decision = {
      booking,
      placement: values,
      releasedHolds: slotConflicts.conflicts,
      createId,
    };
    await resolveMutation(mutationId, buildResolutionChanges(records, entry, decision));
    navigation.goBack();
  });

  const cancelBooking = useAsyncAction(async () => {
    const paidPaise = calculatePaidPaise(records.listBy('payment', 'bookingId', booking.id));
    const isConfirmed = await confirm({
      title: t('bookings.cancel.title'),
      message:
        paidPaise > 0
          ? t('bookings.resolve.refundMessage', { amount: formatRupees(paidPaise) })
          : t('bookings.resolve.cancelMessage'),
      confirmLabel: t('bookings.cancel.action'),
      cancelLabel: t('common.back'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await cancelRejectedBooking(mutationId);
    navigation.goBack();
  });

  const undoMove = useAsyncAction(async () => {
    await keepOriginal(mutationId);
    navigation.goBack();
  });

  return (
    <Screen
      leading="close"
      title={t('bookings.resolve.title')}
      footer={
        <SaveFooter
          label={t('bookings.form.save')}
          totals={selectDraftTotals(records, draft, { booking, parent })}
          slotConflicts={slotConflicts}
          isSubmitting={isSubmitting}
          onSave={submit}
        />
      }
    >
      <ListCard>
        <BookingRow booking={booking} onPress={undefined} />
      </ListCard>
      <Text color="secondaryText">
        {entry.rejection.code === 'slot_conflict'
          ? t('bookings.resolve.explanation')
          : t(getErrorKey(entry.rejection))}
      </Text>
      <PlacementFields form={form} booking={booking} slotConflicts={slotConflicts} />
      {isNew ? (
        <Button variant="danger" label={t('bookings.cancel.action')} onPress={cancelBooking.run} />
      ) : (
        <Button variant="secondary" label={t('bookings.resolve.keep')} onPress={undoMove.run} />
      )}
    </Screen>
  );
}
