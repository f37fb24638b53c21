import { useTranslation } from 'react-i18next';

import { NotFoundState, NotPermittedState, Screen } from '../../components/ui';
import { useRecords } from '../../store/hooks';
import { MoveDatesForm } from './MoveDatesForm';
import { useMovableFunctions } from './useMovableFunctions';

/** Moves a booking's remaining functions, all of which the member must be allowed to edit. */
export function MoveDatesScreen({ route }) {
  const { t } = useTranslation();
  const booking = useRecords().get('booking', route.params.bookingId);
  const { functions, isPermitted } = useMovableFunctions(booking);

  if (functions.length > 0 && isPermitted) {
    return <MoveDatesForm key={functions.length} functions={functions} />;
  }
  return (
    <Screen leading="close" title={t('bookings.move.title')}>
      {isPermitted ? <NotFoundState /> : <NotPermittedState />}
    </Screen>
  );
}
