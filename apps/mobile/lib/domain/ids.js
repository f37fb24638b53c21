// A record that exists once per source takes a UUIDv5 id, so two phones create the same record.
import { v5 as createUuidV5 } from 'uuid';

/** Returns the id of a booking's catering order. */
export function getCateringOrderId(bookingId) {
  return createUuidV5('cateringOrder', bookingId);
}

/** Returns the id of an enquiry's quotation. */
export function getQuotationId(enquiryId) {
  return createUuidV5('quotation', enquiryId);
}

/** Returns the id of the line item generated from a catering order or a room assignment. */
export function getSourceLineItemId(sourceId) {
  return createUuidV5('lineItem', sourceId);
}
