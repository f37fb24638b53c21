import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BookingRow } from '../../components/bookings/BookingRow';
import {
  ChipsField,
  DateField,
  SelectField,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { Button, Columns, ListCard, Notice, Screen } from '../../components/ui';
import { useVenueSelection } from '../../components/venues';
import { addDays, countDaysBetween, listDates } from '../../lib/domain/dates';
import { nameSchema } from '../../lib/i18n/validation';
import { useServices } from '../../lib/services/ServicesContext';
import { buildBlockChanges } from '../../store/blocks';
import { selectConflictingBookings } from '../../store/bookings';
import { selectSortedSlots } from '../../store/calendar';
import { useActions, useRecords, useToday } from '../../store/hooks';

const MAX_DAY_COUNT = 92;

const schema = z.object({
  venueId: z.string(),
  firstDate: z.string(),
  lastDate: z.string(),
  slotIds: z.array(z.string()).min(1, 'bookings.errors.slots'),
  reason: nameSchema,
});

/** Closes slots for a run of dates, with a reason in place of a customer. */
export function BlockDatesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const { saveMutation, createId } = useActions();
  const { snackbar } = useServices();
  const { venue, venues } = useVenueSelection({ allowAll: false });
  const { venueId: initialVenueId = venue?.id, date: initialDate = today } = route.params;
  const listSlots = (id) => selectSortedSlots(records, id).filter(({ archived }) => !archived);
  const listSlotIds = (id) => listSlots(id).map((slot) => slot.id);
  const form = useAppForm({
    schema,
    defaultValues: {
      venueId: initialVenueId,
      firstDate: initialDate,
      lastDate: initialDate,
      slotIds: listSlotIds(initialVenueId),
      reason: t('bookings.block.defaultReason'),
    },
  });
  const { control } = form;
  const { venueId, firstDate, lastDate, slotIds } = useWatch({ control });
  const dates = listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1);
  const conflicts = dates.flatMap((date) =>
    selectConflictingBookings(records, { venueId, date, slotIds }),
  );
  useDiscardGuard(form);
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    await saveMutation(buildBlockChanges(values, dates, createId));
    snackbar.show(t('bookings.block.saved', { count: dates.length }));
    navigation.goBack();
  });

  return (
    <Screen
      leading="close"
      title={t('bookings.block.title')}
      footer={
        <Button
          label={t('bookings.block.save', { count: dates.length })}
          disabled={conflicts.length > 0}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {venues.length > 1 && (
        <SelectField
          control={control}
          name="venueId"
          label={t('common.venue')}
          options={venues.map(({ id, name }) => ({ value: id, label: name }))}
          onValueChange={(id) => form.setValue('slotIds', listSlotIds(id))}
        />
      )}
      <Columns minWidth={150}>
        <DateField
          control={control}
          name="firstDate"
          label={t('bookings.block.firstDate')}
          minimumDate={today}
          onValueChange={(date) => form.setValue('lastDate', addDays(date, dates.length - 1))}
        />
        <DateField
          control={control}
          name="lastDate"
          label={t('bookings.block.lastDate')}
          minimumDate={firstDate}
          maximumDate={addDays(firstDate, MAX_DAY_COUNT - 1)}
        />
      </Columns>
      <ChipsField
        multiple
        control={control}
        name="slotIds"
        label={t('bookings.form.slots')}
        options={listSlots(venueId).map(({ id, label }) => ({ value: id, label }))}
      />
      <TextField control={control} name="reason" label={t('bookings.block.reason')} />
      {conflicts.length > 0 && !isSubmitting && (
        <>
          <Notice tone="danger" message={t('bookings.block.conflicts')} />
          <ListCard>
            {conflicts.map((booking) => (
              <BookingRow key={booking.id} booking={booking} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
