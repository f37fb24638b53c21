import sortBy from 'lodash/sortBy';

import { compareByFollowUp, isEnquiryOpen } from '../lib/domain/enquiries';
import { isCustomerMatch, parseSearchQuery } from '../lib/domain/search';

const MAX_RESULTS_PER_GROUP = 8;
// Bounds the work of a query that matches most of the account, such as two common letters.
const MAX_CUSTOMER_MATCHES = 250;

const CUSTOMERS_BY_NAME = {
  entity: 'customer',
  compute: (customer) => ({ customer, sortKey: customer.name.toLowerCase() }),
  dependencies: {},
  compare: (first, second) =>
    Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
};

/** Lists the customers who match `input` by name or phone, in name order; all for empty input. */
export function selectCustomerList(records, input) {
  const { values } = records.derive(CUSTOMERS_BY_NAME);
  const query = parseSearchQuery(input);
  return query.text ? values.filter(({ customer }) => isCustomerMatch(customer, query)) : values;
}

function takeMatches(candidates, isMatch, limit) {
  const matches = [];
  for (let index = 0; index < candidates.length && matches.length < limit; index += 1) {
    if (isMatch(candidates[index])) matches.push(candidates[index]);
  }
  return matches;
}

/** Treats the last word as an event type ("kulkarni wedding") when no name has every word. */
function findCustomers(records, query) {
  const findMatches = (nameQuery) =>
    takeMatches(
      records.list('customer'),
      (customer) => isCustomerMatch(customer, nameQuery),
      MAX_CUSTOMER_MATCHES,
    );
  const customers = findMatches(query);
  if (customers.length > 0 || query.terms.length < 2 || query.digits) {
    return { customers, eventTerm: '' };
  }
  return {
    customers: findMatches({ ...query, terms: query.terms.slice(0, -1) }),
    eventTerm: query.terms[query.terms.length - 1],
  };
}

function findInvoices(records, { text }, bookings) {
  const number = text.toUpperCase();
  const numberMatches = /[\d/]/.test(number)
    ? takeMatches(
        records.list('invoice'),
        (invoice) => invoice.number.includes(number),
        MAX_CUSTOMER_MATCHES,
      )
    : [];
  const bookingInvoices = bookings.flatMap(({ id }) => records.listBy('invoice', 'bookingId', id));
  return [...new Set([...sortBy(numberMatches, 'issuedAt').reverse(), ...bookingInvoices])];
}

/** Orders upcoming bookings first, nearest first, and then past ones, latest first. */
function orderByProximity(bookings, today) {
  const sortedBookings = sortBy(bookings, 'date');
  return [
    ...sortedBookings.filter(({ date }) => date >= today),
    ...sortedBookings.filter(({ date }) => date < today).reverse(),
  ];
}

/**
 * Finds customers, bookings, enquiries and invoices by part of a name, phone or invoice number.
 * @param {object} records
 * @param {{ input: string, today: string }} request
 * @returns {{ customers: object[], bookings: object[], enquiries: object[], invoices: object[],
 *   hasMore: boolean }} `hasMore` is true when a group was cut to its first results.
 */
export function selectSearchResults(records, { input, today }) {
  const query = parseSearchQuery(input);
  const { customers, eventTerm } = findCustomers(records, query);
  const listEvents = (entity) =>
    customers
      .flatMap(({ id }) => records.listBy(entity, 'customerId', id))
      .filter(({ eventType }) => !eventTerm || eventType.toLowerCase().includes(eventTerm));
  const takeFirst = (results) => results.slice(0, MAX_RESULTS_PER_GROUP);

  const bookings = orderByProximity(listEvents('booking'), today);
  const enquiries = listEvents('enquiry');
  const invoices = findInvoices(records, query, takeFirst(bookings));
  const namedCustomers = sortBy(eventTerm ? [] : customers, ({ name }) =>
    name.toLowerCase().indexOf(query.terms[0]),
  );
  return {
    customers: takeFirst(namedCustomers),
    bookings: takeFirst(bookings),
    enquiries: takeFirst([
      ...enquiries.filter(isEnquiryOpen).sort(compareByFollowUp),
      ...enquiries.filter((enquiry) => !isEnquiryOpen(enquiry)),
    ]),
    invoices: takeFirst(invoices),
    hasMore: [namedCustomers, bookings, enquiries, invoices].some(
      (results) => results.length > MAX_RESULTS_PER_GROUP,
    ),
  };
}
