import { useTranslation } from 'react-i18next';

import { NotFoundState, NotPermittedState, Screen } from '../../components/ui';
import { getBookingAbilities } from '../../lib/domain/bookings';
import { selectFunctions } from '../../store/bookings';
import { useRecords, useToday } from '../../store/hooks';
import { useBookingAbilities } from '../bookings/useBookingAbilities';
import { MoveDatesForm } from './MoveDatesForm';

/** Moves a booking's remaining functions, all of which the member must be allowed to edit. */
export function MoveDatesScreen({ route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const getAbilities = useBookingAbilities();
  const booking = records.get('booking', route.params.bookingId);
  const functions = (booking ? selectFunctions(records, booking) : []).filter(
    (item) => getBookingAbilities(item, { can: () => true, today }).canMove,
  );
  const isPermitted = functions.every((item) => getAbilities(item).canMove);

  if (functions.length > 0 && isPermitted) {
    return <MoveDatesForm key={functions.length} functions={functions} />;
  }
  return (
    <Screen leading="close" title={t('bookings.move.title')}>
      {isPermitted ? <NotFoundState /> : <NotPermittedState />}
    </Screen>
  );
}
