import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useShareConfirmation } from '../../../components/billing/useShareConfirmation';
import { useAsyncAction } from '../../../components/form';
import { ActionTile, Row } from '../../../components/ui';
import { getParentBookingId } from '../../../lib/domain/bookings';
import { useServices } from '../../../lib/services/ServicesContext';
import { usePermissions, useRecords } from '../../../store/hooks';

/** The shortcuts under a booking's summary that the member's role allows. */
export function BookingShortcuts({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const { can } = usePermissions();
  const { linking } = useServices();
  const parentId = getParentBookingId(booking);
  const phone = records.get('customer', booking.customerId)?.phone;
  const call = useAsyncAction(() => linking.openUrl(`tel:+91${phone}`));
  const shareConfirmation = useShareConfirmation(parentId);
  const isLive = booking.status !== 'cancelled' && !booking.rejection;
  const isBillable = isLive && Boolean(records.get('booking', parentId));
  const hasInvoice = records
    .listBy('invoice', 'bookingId', parentId)
    .some(({ status }) => status === 'issued');

  const shortcuts = [
    phone && { icon: 'phone-outline', label: t('common.call'), onPress: call.run },
    isLive &&
      shareConfirmation && {
        icon: 'whatsapp',
        label: t('common.share'),
        onPress: shareConfirmation,
      },
    (hasInvoice || (isBillable && can('invoice.issue'))) && {
      icon: 'file-document-outline',
      label: hasInvoice ? t('bookings.detail.invoice') : t('bookings.detail.createInvoice'),
      onPress: () => navigation.navigate('Invoice', { bookingId: parentId }),
    },
    isLive && {
      icon: 'chef-hat',
      label: t('bookings.detail.kitchen'),
      onPress: () => navigation.navigate('KitchenSheet', { bookingId: booking.id }),
    },
  ].filter(Boolean);

  if (shortcuts.length === 0) return null;
  return (
    <Row wrap align="stretch">
      {shortcuts.map((shortcut) => (
        <ActionTile key={shortcut.icon} {...shortcut} />
      ))}
    </Row>
  );
}
