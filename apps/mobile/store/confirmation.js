import { translateToEnglish } from '../lib/documents/layout';
import { calculateOpeningPaise, isBillCancelled } from '../lib/domain/balance';
import { formatTimeRange } from '../lib/domain/dateFormat';
import { calculateDuePaise } from '../lib/domain/instalments';
import { getSettlement } from '../lib/domain/invoice';
import { getSyncState } from '../lib/domain/syncState';
import { selectBillFunctions, selectStatement, selectVenueName } from './billing';
import { selectBookingSlots } from './bookings';
import { selectInvoiceDraft } from './invoices';

function getConfirmationStatus(booking) {
  if (booking.status === 'cancelled') return 'cancelled';
  if (getSyncState(booking) !== 'synced') return 'pending';
  return booking.status === 'tentative' ? 'tentative' : 'confirmed';
}

function describeFunction(records, booking) {
  const slots = selectBookingSlots(records, booking);
  const formatSlot = ({ label, start, end }) =>
    `${label}, ${formatTimeRange(translateToEnglish, start, end)}`;
  return {
    ...booking,
    slots,
    status: getConfirmationStatus(booking),
    venueName: selectVenueName(records, booking.venueId),
    slotText: slots.map(formatSlot).join('; '),
  };
}

/**
 * Gathers what a booking confirmation shows. Its status is the least certain of its functions'.
 * @param {object} records
 * @param {string} bookingId
 * @param {{ today: string, canSeePayments: boolean }} viewer
 * @returns {import('../lib/documents/confirmationDocument').Confirmation}
 */
export function selectConfirmation(records, bookingId, { today, canSeePayments }) {
  const { bill, balance, schedule } = selectStatement(records, bookingId);
  const bookings = isBillCancelled(bill)
    ? selectBillFunctions(records, bill.booking)
    : bill.functions;
  const functions = bookings.map((booking) => describeFunction(records, booking));
  const statuses = functions.map(({ status }) => status);
  const draft = selectInvoiceDraft(records, bill);
  // The issued invoice decides the total, so its lines replace the booking's current items.
  const isInvoiced = bill.invoice && getSettlement(bill, bill.invoice) !== null;
  const { supplier, recipient } = draft;
  return {
    status: ['pending', 'tentative', 'confirmed', 'cancelled'].find((status) =>
      statuses.includes(status),
    ),
    today,
    functions,
    draft: isInvoiced ? { ...bill.invoice, supplier, recipient } : draft,
    openingPaise: calculateOpeningPaise(bill),
    settlement: canSeePayments
      ? { balance, schedule, duePaise: calculateDuePaise(schedule, today) }
      : null,
  };
}
