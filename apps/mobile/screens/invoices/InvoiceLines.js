import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatItemPricing, joinItemDetails } from '../../components/lineItems/lineItemText';
import { Divider, ListRow, Text } from '../../components/ui';
import { formatEventType } from '../../lib/domain/bookings';
import { formatShortDate } from '../../lib/domain/dateFormat';
import { groupLinesByEvent } from '../../lib/domain/invoice';
import { formatLineDescription } from '../../lib/domain/lineDescriptions';
import { formatRupees } from '../../lib/domain/money';

/** An invoice's lines, under a heading for each function when there are several. */
export function InvoiceLines({ invoice }) {
  const { t } = useTranslation();
  const describeLine = (line) =>
    joinItemDetails([
      formatItemPricing(t, line),
      invoice.supplier.chargesGst &&
        t('items.sacAndRate', { sac: line.hsnSac, rate: line.gstRatePct }),
    ]);

  return groupLinesByEvent(invoice).map(({ event, lines }) => (
    <View key={event.bookingId}>
      {invoice.events.length > 1 && (
        <Text role="heading" variant="captionStrong" color="primary">
          {[formatEventType(t, event.eventType), formatShortDate(t, event.date), event.venueName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
      {lines.map((line, index) => (
        <Fragment key={index}>
          <ListRow
            title={formatLineDescription(t, line)}
            subtitle={describeLine(line)}
            value={formatRupees(line.grossPaise, { showPaise: true })}
          />
          <Divider />
        </Fragment>
      ))}
    </View>
  ));
}
