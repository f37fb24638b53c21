import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  FormSheet,
  TextField,
  useAppForm,
  useAsyncAction,
} from '../../components/form';
import { Button, Columns, Text } from '../../components/ui';
import { SlotTimeFields } from '../../components/venues/VenueFields';
import {
  checkSlotOverlap,
  slotRatesShape,
  slotTimesShape,
} from '../../components/venues/venueSchemas';
import { buildCreate, buildUpdate } from '../../lib/sync/changes';
import { useActions, usePermissions, useRecords, useToday } from '../../store/hooks';
import { selectUpcomingCounts, selectActiveSlots, SLOT_FIELDS } from '../../store/venues';
import { useHoursConfirmation } from './useHoursConfirmation';

function buildSlotSchema({ otherSlots, hasRates }) {
  return z
    .object({ ...slotTimesShape, ...(hasRates && slotRatesShape) })
    .superRefine((slot, context) =>
      checkSlotOverlap(context, { slot, otherSlots, path: ['start'] }),
    );
}

/** Adds a slot that has no `id`, or edits one. Saving an archived slot restores it. */
export function SlotSheet({ venueId, slot, onClose }) {
  const { t } = useTranslation();
  const { createId, saveMutation } = useActions();
  const otherSlots = selectActiveSlots(useRecords(), venueId).filter(({ id }) => id !== slot.id);
  // The server hides a saved slot's rates from a member who may not see prices.
  const hasRates = usePermissions().canSeePrices || !slot.id;
  const form = useAppForm({
    schema: buildSlotSchema({ otherSlots, hasRates }),
    defaultValues: pick(slot, SLOT_FIELDS),
  });
  const { control } = form;
  const confirmHours = useHoursConfirmation(slot);

  async function handleSave(values) {
    if (!(await confirmHours(values))) return false;
    await saveMutation([
      slot.id
        ? buildUpdate('slot', slot, { ...values, archived: false })
        : buildCreate('slot', createId(), { ...values, venueId }),
    ]);
    return true;
  }

  return (
    <FormSheet
      form={form}
      title={slot.id ? slot.label : t('venues.addSlot')}
      submitLabel={slot.archived ? t('common.restore') : undefined}
      onSave={handleSave}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="label"
        label={t('venues.slotName')}
        autoCapitalize="words"
      />
      <SlotTimeFields control={control} onValueChange={() => form.clearErrors('start')} />
      {hasRates && <RateFields control={control} />}
      {slot.id && !slot.archived ? <ArchiveSlotButton slot={slot} onArchived={onClose} /> : null}
    </FormSheet>
  );
}

function RateFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <AmountField control={control} name="baseRatePaise" label={t('venues.baseRate')} />
      <Columns minWidth={150}>
        <AmountField control={control} name="muhuratRatePaise" label={t('venues.muhuratRate')} />
        <AmountField control={control} name="weekendRatePaise" label={t('venues.weekendRate')} />
      </Columns>
      <Text variant="caption">{t('venues.ratesHint')}</Text>
    </>
  );
}

function ArchiveSlotButton({ slot, onArchived }) {
  const { t } = useTranslation();
  const { saveMutation } = useActions();
  const { bookingCount, blockCount } = selectUpcomingCounts(
    useRecords(),
    { slotId: slot.id },
    useToday(),
  );
  const archive = useAsyncAction(async () => {
    await saveMutation([buildUpdate('slot', slot, { archived: true })]);
    onArchived();
  });
  if (bookingCount > 0) {
    return (
      <Text variant="caption">{t('venues.hasUpcomingBookings', { count: bookingCount })}</Text>
    );
  }
  if (blockCount > 0) return <Text variant="caption">{t('venues.hasUpcomingBlocks')}</Text>;
  return (
    <Button
      variant="dangerText"
      icon="archive-outline"
      label={t('common.archive')}
      onPress={archive.run}
    />
  );
}
