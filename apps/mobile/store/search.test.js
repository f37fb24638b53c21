import {
  buildBooking,
  buildCustomer,
  buildEnquiry,
  buildInvoice,
  buildRecords,
} from '../test/factories';
import { selectCustomerList, selectSearchResults } from './search';

const patil = buildCustomer({ name: 'Suresh Patil', phone: '9000012345' });
const mehta = buildCustomer({ name: 'mehta family', phone: '9000067890' });
const birthday = buildBooking({ customerId: patil.id, eventType: 'Birthday', date: '2027-01-01' });
const wedding = buildBooking({ customerId: patil.id, eventType: 'Wedding', date: '2027-05-01' });
const enquiry = buildEnquiry({ customerId: mehta.id });
const invoice = buildInvoice({ bookingId: birthday.id, number: 'HALL/26-27/0042' });
const records = buildRecords({
  customer: [patil, mehta],
  booking: [birthday, wedding],
  enquiry: [enquiry],
  invoice: [invoice],
});

const searchRecords = (input) => selectSearchResults(records, { input, today: '2027-02-01' });

describe('selectSearchResults', () => {
  it('finds a customer with their bookings, upcoming first, and invoices', () => {
    expect(searchRecords('pat')).toMatchObject({
      customers: [{ id: patil.id }],
      bookings: [{ id: wedding.id }, { id: birthday.id }],
      invoices: [{ id: invoice.id }],
    });
  });

  it('finds an enquiry by part of a phone number', () => {
    expect(searchRecords('6789').enquiries).toMatchObject([{ id: enquiry.id }]);
  });

  it.each(['0042', 'hall/26'])('finds an invoice by %s', (input) => {
    expect(searchRecords(input).invoices).toMatchObject([{ id: invoice.id }]);
  });

  it('finds a booking by its title', () => {
    expect(searchRecords('patil wedding').bookings).toMatchObject([{ id: wedding.id }]);
  });

  it('reports that a long group was cut', () => {
    const customer = Array.from({ length: 20 }, () => buildCustomer({ name: 'Patil' }));

    const actual = selectSearchResults(buildRecords({ customer }), { input: 'patil' });

    expect([actual.customers.length, actual.hasMore]).toEqual([8, true]);
  });
});

describe('selectCustomerList', () => {
  it('orders by name regardless of letter case', () => {
    const actual = selectCustomerList(records, '').map(({ customer }) => customer.name);

    expect(actual).toEqual(['mehta family', 'Suresh Patil']);
  });
});
