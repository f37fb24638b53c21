import { selectBill } from '../store/billing';
import { selectInvoiceDraft } from '../store/invoices';
import {
  buildBooking,
  buildCreditNote,
  buildCustomer,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildRecords,
  buildSlot,
  buildVenue,
} from './factories';

/**
 * Builds a confirmed booking on 12 December 2026 with one hall line of ₹1,00,000 at 18%.
 * @param {object} [overrides] `venue`, `customer` and `booking` are fields; `lineItems`, `payments` and
 *   `creditNotes` are lists of fields; `invoice` (true, or fields) issues an invoice for the items.
 * @returns {object} The records by name, `recordsByEntity` for a test store, the `records` view and
 *   the `bill`.
 */
export function buildBilledBooking({
  lineItems = [{}],
  payments = [],
  creditNotes = [],
  ...overrides
} = {}) {
  const venue = buildVenue(overrides.venue);
  const customer = buildCustomer(overrides.customer);
  const slot = buildSlot({ venueId: venue.id });
  const booking = buildBooking({
    venueId: venue.id,
    customerId: customer.id,
    slotIds: [slot.id],
    ...overrides.booking,
  });
  const bookingId = booking.id;
  const recordsByEntity = {
    venue: [venue],
    slot: [slot],
    customer: [customer],
    booking: [booking],
    lineItem: lineItems.map((fields) => buildLineItem({ bookingId, ...fields })),
    payment: payments.map((fields) => buildPayment({ bookingId, ...fields })),
  };
  if (overrides.invoice) {
    const liveRecords = buildRecords({
      ...recordsByEntity,
      booking: [{ ...booking, status: 'confirmed' }],
    });
    const draft = selectInvoiceDraft(liveRecords, selectBill(liveRecords, bookingId));
    const invoice = buildInvoice({ ...draft, ...overrides.invoice });
    recordsByEntity.invoice = [invoice];
    recordsByEntity.creditNote = creditNotes.map((fields) =>
      buildCreditNote({ bookingId, venueId: venue.id, invoiceId: invoice.id, ...fields }),
    );
  }
  const records = buildRecords(recordsByEntity);
  return {
    venue,
    customer,
    booking,
    invoice: recordsByEntity.invoice?.[0],
    payment: recordsByEntity.payment[0],
    recordsByEntity,
    records,
    bill: selectBill(records, bookingId),
  };
}
