import { useMemo } from 'react';

import { sumPaise } from '../../lib/domain/money';
import { selectDepositsHeld, selectDues, selectRefundsDue, sumBalances } from '../../store/dues';
import { useRecords } from '../../store/hooks';
import { selectReceivedPayments } from '../../store/payments';

/**
 * Returns the four lists of the Payments tab. `received` is filled only while it is shown.
 * @param {string[]} venueIds
 * @param {string | null} receivedMonthKey
 * @returns {Record<'dues' | 'received' | 'refunds' | 'deposits', { items: object[], totalPaise?: number }>}
 */
export function usePaymentLists(venueIds, receivedMonthKey) {
  const records = useRecords();
  return useMemo(() => {
    const dues = selectDues(records, venueIds);
    const refunds = selectRefundsDue(records, venueIds);
    const deposits = selectDepositsHeld(records, venueIds);
    return {
      dues: { items: dues, totalPaise: sumBalances(dues) },
      received: {
        items: receivedMonthKey ? selectReceivedPayments(records, venueIds, receivedMonthKey) : [],
      },
      refunds: { items: refunds, totalPaise: -sumBalances(refunds) },
      deposits: {
        items: deposits,
        totalPaise: sumPaise(deposits.map((bill) => bill.depositHeldPaise)),
      },
    };
  }, [records, venueIds, receivedMonthKey]);
}
