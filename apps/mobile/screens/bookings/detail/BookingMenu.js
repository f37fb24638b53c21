import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../components/form';
import { OverflowMenu, useConfirm } from '../../../components/ui';
import { getParentBookingId } from '../../../lib/domain/bookings';
import { buildDeleteBookingChanges } from '../../../store/bookingChanges';
import { selectHasMoneyRecords } from '../../../store/bookings';
import { useActions, usePermissions, useRecords } from '../../../store/hooks';
import { useMovableFunctions } from '../../weddings/useMovableFunctions';
import { useBookingAbilities } from '../useBookingAbilities';
import { useCanAddFunction } from './useCanAddFunction';

/** The less frequent actions of a booking that the member's role allows. */
export function BookingMenu({ booking, functions, statusActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const getAbilities = useBookingAbilities();
  const confirm = useConfirm();
  const { can, canSeePrices } = usePermissions();
  const { saveMutation } = useActions();
  const { canMove, canCancel } = getAbilities(booking);
  const canMoveAll = useMovableFunctions(booking).isPermitted;
  const canAddFunction = useCanAddFunction(booking, functions);
  const parentId = getParentBookingId(booking);
  // A parent's history covers all its functions.
  const historyBooking =
    records.getServerRecord('booking', parentId) ?? records.getServerRecord('booking', booking.id);
  const canDelete =
    can('booking.delete') && !booking.rejection && !selectHasMoneyRecords(records, functions);

  const deleteBooking = useAsyncAction(async () => {
    const changes = buildDeleteBookingChanges(records, booking);
    const isConfirmed = await confirm({
      title: t('bookings.delete.title', { count: changes.length }),
      message: booking.isBlock ? undefined : t('bookings.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveMutation(changes);
    if (booking.parentBookingId && functions.length > 1) {
      navigation.setParams({ bookingId: functions.find(({ id }) => id !== booking.id).id });
    } else {
      navigation.goBack();
    }
  });

  const items = [
    canAddFunction && {
      icon: 'calendar-plus',
      label: t('bookings.functions.add'),
      onPress: () => navigation.push('BookingForm', { parentBookingId: parentId }),
    },
    canMove &&
      canMoveAll && {
        icon: 'calendar-arrow-right',
        label: t('bookings.move.title'),
        onPress: () => navigation.navigate('MoveDates', { bookingId: booking.id }),
      },
    canSeePrices &&
      booking.customerId && {
        icon: 'account-outline',
        label: t('bookings.customer.label'),
        onPress: () => navigation.navigate('CustomerDetail', { customerId: booking.customerId }),
      },
    historyBooking && {
      icon: 'history',
      label: t('bookings.history.title'),
      onPress: () => navigation.navigate('BookingHistory', { bookingId: historyBooking.id }),
    },
    canCancel &&
      !booking.isBlock && {
        icon: 'calendar-remove-outline',
        label: t('bookings.cancel.action'),
        destructive: true,
        onPress: statusActions.cancelBooking,
      },
    canDelete && {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      destructive: true,
      onPress: deleteBooking.run,
    },
  ];
  return <OverflowMenu items={items} />;
}
