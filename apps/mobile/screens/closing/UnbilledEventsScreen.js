import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow } from '../../components/billing/BillRow';
import { useMoneyVenueIds } from '../../components/billing/useMoneyVenueIds';
import { EmptyState, List, Screen } from '../../components/ui';
import { VenuePicker } from '../../components/venues';
import { formatRupees } from '../../lib/domain/money';
import { selectVenueName } from '../../store/billing';
import { selectUnbilledEvents } from '../../store/dues';
import { useRecords, useToday } from '../../store/hooks';

const getBookingId = ({ bookingId }) => bookingId;

/** The finished events that have no invoice, latest first. Each opens "Close event". */
export function UnbilledEventsScreen({ navigation }) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const venueIds = useMoneyVenueIds();
  const bills = useMemo(
    () => selectUnbilledEvents(records, venueIds, today).reverse(),
    [records, venueIds, today],
  );
  return (
    <Screen title={t('invoices.closing.unbilledTitle')} picker={<VenuePicker />} scroll={false}>
      <List
        grouped
        data={bills}
        keyExtractor={getBookingId}
        renderItem={({ item: { bookingId, venueId, totalPaise } }) => (
          <BillRow
            bookingId={bookingId}
            subtitle={selectVenueName(records, venueId)}
            value={formatRupees(totalPaise)}
            onPress={() => navigation.navigate('CloseEvent', { bookingId })}
          />
        )}
        empty={
          <EmptyState
            icon="file-check-outline"
            title={t('invoices.closing.noUnbilledTitle')}
            message={t('invoices.closing.noUnbilledMessage')}
          />
        }
      />
    </Screen>
  );
}
