/**
 * Returns the value of a form's `customer` field: a saved customer, or blanks for a new one.
 * A null `stateCode` follows the venue's state.
 * @param {import('../api/schema').components['schemas']['Customer']} [customer]
 */
export function buildCustomerValues(customer) {
  return {
    id: customer?.id ?? null,
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    stateCode: customer?.stateCode ?? null,
    gstin: customer?.gstin ?? '',
  };
}
