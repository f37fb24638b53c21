import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { addDays, getToday } from '../../lib/domain/dates';
import {
  buildBooking,
  buildCustomer,
  buildLineItem,
  buildPayment,
  buildSlot,
  buildVenue,
} from '../../test/factories';
import { ApiClient } from './ApiClient';

export const BILLING_DETAILS = {
  legalName: 'Shubham Celebrations LLP',
  address: '14 Fergusson College Road\nShivajinagar, Pune 411004',
  gstin: '27ZZZCZ9901Z1Z9',
  phone: '9000000010',
  upiId: 'shubham@examplebank',
  termsAndConditions: '1. The balance is due on the day of the event.\n2. Music stops at 10 pm.',
};

/** Creates an account with a confirmed booking ten days ahead: by default one hall line of ₹1,00,000. */
export async function createBilledAccount({ lineItems = [{}], ...overrides } = {}) {
  const venue = buildVenue({ ...BILLING_DETAILS, ...overrides.venue });
  const slot = buildSlot({ venueId: venue.id });
  const customer = buildCustomer(overrides.customer);
  const booking = buildBooking({
    venueId: venue.id,
    customerId: customer.id,
    slotIds: [slot.id],
    date: addDays(getToday(), 10),
    ...overrides.booking,
  });
  const owner = await ApiClient.createAccount({
    venue: [venue],
    slot: [slot],
    customer: [customer],
    booking: [booking],
    lineItem: lineItems.map((fields) => buildLineItem({ bookingId: booking.id, ...fields })),
  });
  return { owner, venueId: venue.id, bookingId: booking.id };
}

/** Creates an account with one imported booking of ₹1,00,000, of which ₹25,000 is paid. */
export async function createImportedAccount() {
  const venue = buildVenue(BILLING_DETAILS);
  const owner = await ApiClient.createAccount({
    venue: [venue],
    slot: [buildSlot({ venueId: venue.id })],
  });
  await axios.post(
    `${process.env.E2E_SERVER_URL}/imports?venueId=${venue.id}`,
    Buffer.from('Date,Name,Phone,Total,Advance\n12/02/2040,Rao family,9000000015,100000,25000'),
    {
      headers: {
        Authorization: `Bearer ${owner.session.token}`,
        'Content-Type': 'application/octet-stream',
      },
    },
  );
  const [booking] = await owner.listRecords('booking');
  return { owner, bookingId: booking.id };
}

/** Issues the invoice of an account's booking through the API, and resolves with it. */
export function issueInvoice({ owner, bookingId }, fields) {
  return owner.call('POST', '/invoices', { id: randomUUID(), bookingId, ...fields });
}

/** Issues a credit note of ₹11,800 through the API, and resolves with it. */
export function issueCreditNote({ owner }, invoice, fields) {
  return owner.call('POST', '/credit-notes', {
    id: randomUUID(),
    invoiceId: invoice.id,
    amountPaise: 11_800_00,
    reason: 'Power cut for an hour',
    ...fields,
  });
}

/** Records today's payment on an account's booking, by default ₹50,000, and resolves with its id. */
export async function recordPayment({ owner, bookingId }, fields) {
  const payment = buildPayment({ bookingId, paidOn: getToday(), ...fields });
  await owner.createRecords({ payment: [payment] });
  return payment.id;
}
