import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Columns } from '../../../components/ui';
import { getParentBookingId } from '../../../lib/domain/bookings';
import { isResolvable } from '../../../lib/sync/rejections';
import { selectBalance } from '../../../store/billing';
import { usePermissions, useQueueEntry, useRecords } from '../../../store/hooks';
import { useBookingAbilities } from '../useBookingAbilities';
import { UnblockButtons } from './UnblockButtons';

/** Returns the buttons of a booking's next step, or null when the member has none to take. */
export function useBookingFooter(booking, statusActions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const getAbilities = useBookingAbilities();
  const { can } = usePermissions();
  const rejectedEntry = useQueueEntry(booking.rejection?.mutationId);
  const { canConfirm, canCancel } = getAbilities(booking);
  const parentId = getParentBookingId(booking);

  if (rejectedEntry) {
    const mutationId = rejectedEntry.mutation.id;
    const openResolution = () =>
      isResolvable(rejectedEntry)
        ? navigation.navigate('ResolveBooking', { mutationId })
        : navigation.navigate('SyncChanges');
    return <Button label={t('bookings.resolve.action')} onPress={openResolution} />;
  }
  if (booking.isBlock) {
    return canCancel ? <UnblockButtons block={booking} /> : null;
  }

  const canRecordPayment =
    can('payment.write') && selectBalance(records, parentId)?.balancePaise > 0;
  if (!canRecordPayment && !canConfirm) return null;
  return (
    <Columns gap="sm" minWidth={160}>
      {canRecordPayment && (
        <Button
          variant={canConfirm ? 'secondary' : 'primary'}
          label={t('bookings.detail.recordPayment')}
          onPress={() => navigation.navigate('PaymentForm', { bookingId: parentId })}
        />
      )}
      {canConfirm && (
        <Button label={t('bookings.detail.confirm')} onPress={statusActions.confirmBooking} />
      )}
    </Columns>
  );
}
