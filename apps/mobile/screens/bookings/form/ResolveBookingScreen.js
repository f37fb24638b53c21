import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components/ui';
import { findRejectedChange } from '../../../lib/sync/rejections';
import { useQueueEntry, useRecords } from '../../../store/hooks';
import { ResolveBookingForm } from './ResolveBookingForm';

/** Resolves a booking that the server rejected, for as long as its mutation is in the queue. */
export function ResolveBookingScreen({ route }) {
  const { t } = useTranslation();
  const records = useRecords();
  const entry = useQueueEntry(route.params.mutationId);
  const change = entry?.rejection && findRejectedChange(entry);
  const booking = records.get('booking', change?.id);

  if (!booking) {
    return (
      <Screen leading="close" title={t('bookings.resolve.title')}>
        <EmptyState icon="check-circle-outline" title={t('bookings.resolve.done')} />
      </Screen>
    );
  }
  return (
    <ResolveBookingForm entry={entry} booking={booking} isNew={change.operation === 'create'} />
  );
}
