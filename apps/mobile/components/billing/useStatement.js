import { useMemo } from 'react';

import { selectStatement } from '../../store/billing';
import { useRecords } from '../../store/hooks';

/**
 * Returns the bill, balance and schedule of the wedding that a booking belongs to.
 * @param {string} bookingId
 * @returns {ReturnType<typeof selectStatement>}
 */
export function useStatement(bookingId) {
  const records = useRecords();
  return useMemo(() => selectStatement(records, bookingId), [records, bookingId]);
}
