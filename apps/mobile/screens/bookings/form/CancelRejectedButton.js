import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../components/form';
import { Button, useConfirm } from '../../../components/ui';
import { calculatePaidPaise } from '../../../lib/domain/balance';
import { isLive } from '../../../lib/domain/bookings';
import { formatRupees } from '../../../lib/domain/money';
import { useActions, useRecords } from '../../../store/hooks';
import { FunctionScopePicker } from '../FunctionScopePicker';

/** Cancels a rejected new booking, alone or with the functions that were added to it offline. */
export function CancelRejectedButton({ mutationId, booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const confirm = useConfirm();
  const { cancelRejectedBooking } = useActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const children = records.listBy('booking', 'parentBookingId', booking.id).filter(isLive);
  const functions = [booking, ...children];

  function confirmCancellation(targets) {
    const paidPaise = calculatePaidPaise(records.listBy('payment', 'bookingId', booking.id));
    // The payments of a wedding stay on its bill while any function is live.
    const isRefundDue = paidPaise > 0 && targets.length === functions.length;
    return confirm({
      title:
        children.length > 0
          ? t('bookings.cancel.functionsTitle', { count: targets.length })
          : t('bookings.cancel.title'),
      message: isRefundDue
        ? t('bookings.resolve.refundMessage', { amount: formatRupees(paidPaise) })
        : t('bookings.resolve.cancelMessage'),
      confirmLabel: t('bookings.cancel.action'),
      cancelLabel: t('common.back'),
      destructive: true,
    });
  }

  const cancelFunctions = useAsyncAction(async (targets) => {
    if (!booking.isBlock && !(await confirmCancellation(targets))) return;
    const childIds = targets.filter(({ id }) => id !== booking.id).map(({ id }) => id);
    await cancelRejectedBooking(mutationId, childIds);
    navigation.goBack();
  });

  return (
    <>
      <Button
        variant="danger"
        label={booking.isBlock ? t('bookings.block.remove') : t('bookings.cancel.action')}
        onPress={() =>
          children.length > 0 ? setIsPickerOpen(true) : cancelFunctions.run(functions)
        }
      />
      {isPickerOpen && (
        <FunctionScopePicker
          title={t('bookings.cancel.action')}
          booking={booking}
          functions={functions}
          onSelect={cancelFunctions.run}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
