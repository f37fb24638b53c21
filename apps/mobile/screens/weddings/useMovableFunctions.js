import { getBookingAbilities } from '../../lib/domain/bookings';
import { selectFunctions } from '../../store/bookings';
import { useRecords, useToday } from '../../store/hooks';
import { useBookingAbilities } from '../bookings/useBookingAbilities';

/**
 * Returns the functions that Move dates moves together, and whether the member may move them all.
 * @param {object} [booking] Any function of the wedding.
 * @returns {{ functions: object[], isPermitted: boolean }}
 */
export function useMovableFunctions(booking) {
  const records = useRecords();
  const today = useToday();
  const getAbilities = useBookingAbilities();
  const functions = (booking ? selectFunctions(records, booking) : []).filter(
    (item) => getBookingAbilities(item, { can: () => true, today }).canMove,
  );
  return { functions, isPermitted: functions.every((item) => getAbilities(item).canMove) };
}
