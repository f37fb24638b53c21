/** Any of these adds a customer, and changes their name and phone number. */
export const CUSTOMER_CREATE_PERMISSIONS = ['booking.write', 'enquiry.write'];

/** Any of these corrects a customer's billing details. */
export const CUSTOMER_WRITE_PERMISSIONS = [...CUSTOMER_CREATE_PERMISSIONS, 'invoice.issue'];
