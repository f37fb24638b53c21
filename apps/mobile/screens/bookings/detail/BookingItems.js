import { useTranslation } from 'react-i18next';

import { LineItemList } from '../../../components/lineItems/LineItemList';
import { Card, KeyValueRow, SectionHeader, Text } from '../../../components/ui';
import { formatEventType } from '../../../lib/domain/bookings';
import { formatRupees } from '../../../lib/domain/money';
import { selectBookingLineItems, selectFunctions } from '../../../store/bookings';
import { usePermissions, useRecords } from '../../../store/hooks';

/** One function's line items, with the booking's imported total and discount. */
export function BookingItems({ booking, onEdit }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { canSeePrices } = usePermissions();
  if (!canSeePrices) return null;

  const items = selectBookingLineItems(records, booking.id);
  const { openingTotalPaise, discountPaise } = booking;
  const title =
    selectFunctions(records, booking).length > 1
      ? t('bookings.functions.items', { event: formatEventType(t, booking.eventType) })
      : t('items.title');

  return (
    <>
      <SectionHeader title={title} actionLabel={t('common.edit')} onAction={onEdit} />
      {items.length === 0 && !openingTotalPaise && (
        <Text color="secondaryText">{t('bookings.detail.noItems')}</Text>
      )}
      <LineItemList items={items} chargesGst={records.get('venue', booking.venueId)?.chargesGst} />
      {(openingTotalPaise > 0 || discountPaise > 0) && (
        <Card>
          {openingTotalPaise > 0 && (
            <KeyValueRow
              label={t('bookings.detail.importedTotal')}
              value={formatRupees(openingTotalPaise)}
            />
          )}
          {discountPaise > 0 && (
            <KeyValueRow label={t('bookings.form.discount')} value={formatRupees(-discountPaise)} />
          )}
        </Card>
      )}
    </>
  );
}
