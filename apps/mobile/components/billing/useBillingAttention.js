import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import {
  selectDueGroups,
  selectRefundsDue,
  selectUnbilledEvents,
  sumBalances,
} from '../../store/dues';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { useMoneyVenueIds } from './useMoneyVenueIds';

const NAMED_CUSTOMER_COUNT = 3;

/**
 * Lists Home's rows for overdue payments, refunds due and finished events without an invoice.
 * @returns {{ key: string, icon: string, tone: string, title: string, subtitle: string,
 *   onPress: () => void }[]}
 */
export function useBillingAttention() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const venueIds = useMoneyVenueIds();
  const { can } = usePermissions();

  return useMemo(() => {
    if (!can('payment.read')) return [];
    const { overdue } = selectDueGroups(records, venueIds, today);
    const refunds = selectRefundsDue(records, venueIds);
    const unbilled = can('invoice.issue') ? selectUnbilledEvents(records, venueIds, today) : [];
    const formatNames = (bills) =>
      bills
        .slice(-NAMED_CUSTOMER_COUNT)
        .map(({ customerId }) => records.get('customer', customerId)?.name)
        .join(', ');
    return [
      overdue.length > 0 && {
        key: 'overdue',
        icon: 'cash-clock',
        tone: 'danger',
        title: t('payments.attention.overdue', { count: overdue.length }),
        subtitle: formatNames(overdue),
        onPress: () => navigation.navigate('Payments', { list: 'dues' }),
      },
      unbilled.length > 0 && {
        key: 'unbilled',
        icon: 'file-clock-outline',
        tone: 'warning',
        title: t('payments.attention.unbilled', { count: unbilled.length }),
        subtitle: formatNames(unbilled),
        onPress: () => navigation.navigate('UnbilledEvents'),
      },
      refunds.length > 0 && {
        key: 'refunds',
        icon: 'cash-refund',
        tone: 'warning',
        title: t('payments.attention.refunds', { count: refunds.length }),
        subtitle: t('payments.refundAmountDue', { amount: formatRupees(-sumBalances(refunds)) }),
        onPress: () => navigation.navigate('Payments', { list: 'refunds' }),
      },
    ].filter(Boolean);
  }, [can, navigation, records, t, today, venueIds]);
}
