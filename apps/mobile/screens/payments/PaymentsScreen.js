import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoneyVenueIds } from '../../components/billing/useMoneyVenueIds';
import { EmptyState, KeyValueRow, List, Screen, SegmentedControl } from '../../components/ui';
import { VenuePicker } from '../../components/venues';
import { getMonthKey } from '../../lib/domain/dates';
import { createDueClassifier } from '../../lib/domain/instalments';
import { formatRupees, groupDigits } from '../../lib/domain/money';
import { usePermissions, useToday } from '../../store/hooks';
import { DueRow } from './DueRow';
import { RevenueCard } from './RevenueCard';
import { DepositRow, ReceivedRow, RefundRow } from './rows';
import { usePaymentLists } from './usePaymentLists';

const LISTS = {
  dues: { Row: DueRow, icon: 'wallet-outline' },
  received: { Row: ReceivedRow, icon: 'receipt-text-outline' },
  refunds: { Row: RefundRow, icon: 'cash-refund' },
  deposits: { Row: DepositRow, icon: 'shield-lock-outline' },
};

const LIST_NAMES = Object.keys(LISTS);

const getItemKey = (item) => item.id ?? item.bookingId;

/** The Payments tab: revenue by month, dues, payments received, refunds due and deposits held. */
export function PaymentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { can } = usePermissions();
  const venueIds = useMoneyVenueIds();
  const [monthKey, setMonthKey] = useState(getMonthKey(today));
  const listName = LIST_NAMES.find((name) => name === route.params?.list) ?? 'dues';
  const lists = usePaymentLists(venueIds, listName === 'received' ? monthKey : null);
  const { items, totalPaise } = lists[listName];
  const { Row, icon } = LISTS[listName];
  const classifyDueDate = createDueClassifier(today);
  const selectList = (list) => navigation.setParams({ list });

  const options = LIST_NAMES.filter(
    (name) => name !== 'deposits' || name === listName || lists.deposits.items.length > 0,
  ).map((name) => {
    const count = name === 'received' ? 0 : lists[name].items.length;
    const label = t(`payments.lists.${name}`);
    return { value: name, label: count > 0 ? `${label} ${groupDigits(count)}` : label };
  });
  const emptyActions = {
    dues: can('booking.write') && {
      actionLabel: t('payments.addBooking'),
      onAction: () => navigation.navigate('BookingForm'),
    },
    received: can('payment.write') && {
      actionLabel: t('payments.addPayment'),
      onAction: () => navigation.navigate('Bookings'),
    },
  };

  function selectMonth(nextMonthKey) {
    setMonthKey(nextMonthKey);
    selectList('received');
  }

  const monthCard = <RevenueCard venueIds={venueIds} monthKey={monthKey} onChange={selectMonth} />;
  return (
    <Screen title={t('payments.title')} picker={<VenuePicker />} scroll={false}>
      <List
        grouped
        data={items}
        keyExtractor={getItemKey}
        getItemType={() => listName}
        renderItem={({ item }) => <Row item={item} />}
        getSectionTitle={({ dueOn }) =>
          listName === 'dues' ? t(`payments.groups.${classifyDueDate(dueOn)}`) : ''
        }
        header={
          <>
            {can('reports.read') && monthCard}
            <SegmentedControl options={options} value={listName} onChange={selectList} />
            {!can('reports.read') && listName === 'received' && monthCard}
            {totalPaise > 0 && (
              <KeyValueRow
                label={t(`payments.listTotals.${listName}`)}
                value={formatRupees(totalPaise)}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            compact
            icon={icon}
            title={t(`payments.emptyTitles.${listName}`)}
            message={t(`payments.emptyMessages.${listName}`)}
            {...emptyActions[listName]}
          />
        }
      />
    </Screen>
  );
}
