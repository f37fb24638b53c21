/** @typedef {import('./schema').components['schemas']} Schemas */

/** Creates the calls for the documents that only the server numbers. */
export function createInvoicesApi(sendRequest) {
  const post = (url, data) => sendRequest({ method: 'post', url, data });
  return {
    /** @type {(body: Schemas['InvoiceRequest']) => Promise<Schemas['Invoice']>} */
    issueInvoice: (body) => post('/invoices', body),
    /** @type {(id: string, reason: string) => Promise<Schemas['Invoice']>} */
    voidInvoice: (id, reason) => post(`/invoices/${id}/void`, { reason }),
    /** @type {(body: Schemas['CreditNoteRequest']) => Promise<Schemas['CreditNote']>} */
    issueCreditNote: (body) => post('/credit-notes', body),
  };
}
