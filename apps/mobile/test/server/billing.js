import { getFinancialYear } from '../../lib/domain/dates';
import { buildInvoiceDraft, formatDocumentNumber } from '../../lib/domain/invoice';
import { isRefundKind } from '../../lib/domain/payments';
import { calculatePaymentTaxes } from '../../lib/domain/paymentTaxes';
import { selectBill } from '../../store/billing';
import { ensure } from './failures';

/** Returns the next number of a series, counting on from the `existingNumbers` of its year. */
function allocateNumber(venue, date, series, existingNumbers) {
  const parts = { prefix: venue.invoicePrefix, financialYear: getFinancialYear(date), series };
  const stem = formatDocumentNumber({ ...parts, sequence: 0 }).replace(/\d+$/, '');
  const usedCount = existingNumbers.filter((number) => number?.startsWith(stem)).length;
  return formatDocumentNumber({ ...parts, sequence: usedCount + 1 });
}

/** Returns the fields that the server gives a new payment. */
export function numberPayment(database, payment) {
  const bill = selectBill(database, payment.bookingId);
  const receiptNumbers = database.list('payment').map(({ receiptNo }) => receiptNo);
  return {
    ...calculatePaymentTaxes(bill, payment),
    bookingId: bill.booking.id,
    venueId: bill.venue.id,
    receiptNo: allocateNumber(
      bill.venue,
      payment.paidOn,
      isRefundKind(payment.kind) ? 'F' : 'R',
      receiptNumbers,
    ),
    hasPdf: false,
  };
}

/** Implements `POST /invoices`. */
export function issueInvoice({ database, actor, now, today }, request) {
  const { id, bookingId, placeOfSupply, expectedGrandTotal } = request;
  actor.requireAny(['invoice.issue']);
  if (database.get('invoice', id)) return database.get('invoice', id);

  const bill = selectBill(database, bookingId);
  ensure(bill, 'not_found', `booking ${bookingId} does not exist`);
  const conflictingId = bill.invoice?.id;
  ensure(!conflictingId, 'invoice_exists', `invoice ${conflictingId} is issued`, { conflictingId });
  const getVenueName = (venueId) => database.get('venue', venueId).name;
  const draft = buildInvoiceDraft(bill, { placeOfSupply, getVenueName });
  ensure(draft.lines.length > 0, 'invoice_empty', `booking ${bookingId} has no line item`);
  ensure(
    (expectedGrandTotal ?? draft.grandTotal) === draft.grandTotal,
    'total_changed',
    `grandTotal is ${draft.grandTotal}`,
  );

  const invoiceNumbers = database.list('invoice').map(({ number }) => number);
  const number = allocateNumber(bill.venue, today, undefined, invoiceNumbers);
  const invoice = {
    ...draft,
    id,
    number,
    status: 'issued',
    issuedAt: now,
    updatedAt: now,
    hasPdf: false,
  };
  database.runTransaction(() => database.put('invoice', invoice));
  return invoice;
}

/** Implements `POST /invoices/:id/void`. */
export function voidInvoice({ database, actor, now }, id, { reason }) {
  actor.requireAny(['invoice.issue']);
  const invoice = database.get('invoice', id);
  ensure(invoice, 'not_found', `invoice ${id} does not exist`);
  if (invoice.status === 'void') return invoice;
  const voidFields = { status: 'void', voidReason: reason, voidedAt: now, updatedAt: now };
  database.runTransaction(() => database.put('invoice', { ...invoice, ...voidFields }));
  return database.get('invoice', id);
}
