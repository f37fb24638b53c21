import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MovedRoomsConflictNotice } from '../../components/bookings/MovedRoomsConflictNotice';
import { UnmovedRoomsNotice } from '../../components/bookings/UnmovedRoomsNotice';
import { useAppForm, useDiscardGuard, useSubmit } from '../../components/form';
import { Button, Screen, Text } from '../../components/ui';
import { addDays, countDaysBetween } from '../../lib/domain/dates';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, useRecords, useToday } from '../../store/hooks';
import { planDateMove } from '../../store/moveDates';
import { FunctionDateCard } from './FunctionDateCard';

const schema = z.record(z.string(), z.string());

/** A new date for each function, keyed by its id. The first one's date shifts the others. */
export function MoveDatesForm({ functions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { saveMutation } = useActions();
  const { snackbar } = useServices();
  const form = useAppForm({
    schema,
    defaultValues: Object.fromEntries(functions.map(({ id, date }) => [id, date])),
  });
  const datesById = useWatch({ control: form.control });
  const moves = functions.map((booking) => ({ booking, date: datesById[booking.id] }));
  const plan = planDateMove(records, moves, today);

  useDiscardGuard(form);
  const { submit, isSubmitting } = useSubmit(form, async () => {
    await saveMutation(plan.changes);
    snackbar.show(t('bookings.move.saved'));
    navigation.goBack();
  });

  function shiftLaterFunctions(firstDate) {
    const [first, ...laterFunctions] = functions;
    const dayCount = countDaysBetween(first.date, firstDate);
    laterFunctions.forEach(({ id, date }) =>
      form.setValue(id, addDays(date, dayCount), { shouldDirty: true }),
    );
  }

  return (
    <Screen
      leading="close"
      title={t('bookings.move.title')}
      footer={
        <Button
          label={t('bookings.move.title')}
          disabled={plan.hasConflicts || plan.changes.length === 0}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text color="secondaryText">{t('bookings.move.hint', { count: functions.length })}</Text>
      <MovedRoomsConflictNotice conflicts={plan.roomConflicts} />
      <UnmovedRoomsNotice bookingIds={functions.map(({ id }) => id)} />
      {moves.map(({ booking, date }, index) => (
        <FunctionDateCard
          key={booking.id}
          control={form.control}
          booking={booking}
          date={date}
          conflict={plan.conflictsById[booking.id]}
          onDateChange={index === 0 ? shiftLaterFunctions : undefined}
        />
      ))}
    </Screen>
  );
}
