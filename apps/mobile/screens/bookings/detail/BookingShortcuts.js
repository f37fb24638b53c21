import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShareConfirmation } from '../../../components/billing/useShareConfirmation';
import { useContactActions } from '../../../components/customers/useContactActions';
import { ActionTile, Row, useIsNarrow } from '../../../components/ui';
import { getParentBookingId, isLive } from '../../../lib/domain/bookings';
import { selectFunctions } from '../../../store/bookings';
import { usePermissions, useRecords } from '../../../store/hooks';

const MAX_TILES_PER_NARROW_ROW = 3;

/** The shortcuts under a booking's summary that the member's role allows. */
export function BookingShortcuts({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const { can } = usePermissions();
  const isNarrow = useIsNarrow();
  const parentId = getParentBookingId(booking);
  const customer = records.get('customer', booking.customerId);
  const { dialNumber } = useContactActions(customer);
  const shareConfirmation = useShareConfirmation(parentId);
  const isActive = isLive(booking) && !booking.rejection;
  const isBillable =
    !booking.rejection &&
    Boolean(records.get('booking', parentId)) &&
    selectFunctions(records, booking).some(isLive);
  const hasInvoice = records
    .listBy('invoice', 'bookingId', parentId)
    .some(({ status }) => status === 'issued');

  const shortcuts = [
    customer?.phone && { icon: 'phone-outline', label: t('common.call'), onPress: dialNumber },
    !booking.rejection &&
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
    isActive && {
      icon: 'chef-hat',
      label: t('bookings.detail.kitchen'),
      onPress: () => navigation.navigate('KitchenSheet', { bookingId: booking.id }),
    },
  ].filter(Boolean);

  if (shortcuts.length === 0) return null;
  const hasTwoRows = isNarrow && shortcuts.length > MAX_TILES_PER_NARROW_ROW;
  return (
    <Row wrap align="stretch">
      {shortcuts.map((shortcut) => (
        <ActionTile key={shortcut.icon} {...shortcut} style={hasTwoRows && styles.half} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '40%' },
});
