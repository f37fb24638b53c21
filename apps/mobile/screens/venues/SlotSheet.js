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
import { useActions, useRecords, useToday } from '../../store/hooks';
import { countUpcomingBookings, selectActiveSlots, SLOT_FIELDS } from '../../store/venues';

function buildSlotSchema(otherSlots) {
  return z
    .object({ ...slotTimesShape, ...slotRatesShape })
    .superRefine((slot, context) =>
      checkSlotOverlap(context, { slot, otherSlots, path: ['start'] }),
    );
}

/** Adds a slot that has no `id`, or edits one. Saving an archived slot restores it. */
export function SlotSheet({ venueId, slot, onClose }) {
  const { t } = useTranslation();
  const { createId, saveMutation } = useActions();
  const otherSlots = selectActiveSlots(useRecords(), venueId).filter(({ id }) => id !== slot.id);
  const form = useAppForm({
    schema: buildSlotSchema(otherSlots),
    defaultValues: pick(slot, SLOT_FIELDS),
  });
  const { control } = form;

  async function handleSave(values) {
    await saveMutation([
      slot.id
        ? buildUpdate('slot', slot, { ...values, archived: false })
        : buildCreate('slot', createId(), { ...values, venueId }),
    ]);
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
      <AmountField control={control} name="baseRatePaise" label={t('venues.baseRate')} />
      <Columns minWidth={150}>
        <AmountField control={control} name="muhuratRatePaise" label={t('venues.muhuratRate')} />
        <AmountField control={control} name="weekendRatePaise" label={t('venues.weekendRate')} />
      </Columns>
      <Text variant="caption">{t('venues.ratesHint')}</Text>
      {slot.id && !slot.archived ? <ArchiveSlotButton slot={slot} onArchived={onClose} /> : null}
    </FormSheet>
  );
}

function ArchiveSlotButton({ slot, onArchived }) {
  const { t } = useTranslation();
  const { saveMutation } = useActions();
  const count = countUpcomingBookings(useRecords(), { slotId: slot.id }, useToday());
  const archive = useAsyncAction(async () => {
    await saveMutation([buildUpdate('slot', slot, { archived: true })]);
    onArchived();
  });
  if (count > 0) return <Text variant="caption">{t('venues.hasUpcomingBookings', { count })}</Text>;
  return (
    <Button
      variant="dangerText"
      icon="archive-outline"
      label={t('common.archive')}
      onPress={archive.run}
    />
  );
}
