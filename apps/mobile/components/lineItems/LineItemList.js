import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { ListCard, ListRow } from '../ui';
import { formatLineDescription } from '../../lib/domain/lineDescriptions';
import { calculateItemPaise, formatItemPricing, joinItemDetails } from './lineItemText';

/**
 * A card of priced items. With `onPressItem(index)`, every row is a button except those that follow a
 * room or a food order.
 */
export function LineItemList({ items, guests, chargesGst = true, onPressItem }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {items.map((item, index) => {
        const details = [
          formatItemPricing(t, item),
          chargesGst && t('items.gst', { rate: item.gstRatePct }),
        ];
        return (
          <ListRow
            key={item.id ?? index}
            title={formatLineDescription(t, item)}
            subtitle={joinItemDetails(details)}
            value={formatRupees(calculateItemPaise(item, guests))}
            onPress={onPressItem && !item.sourceId ? () => onPressItem(index) : undefined}
          />
        );
      })}
    </ListCard>
  );
}
