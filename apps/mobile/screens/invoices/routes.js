import { BillingDetailsScreen } from './BillingDetailsScreen';
import { CreditNoteFormScreen } from './CreditNoteFormScreen';
import { InvoiceScreen } from './InvoiceScreen';

export default [
  { name: 'Invoice', component: InvoiceScreen, requires: ['payment.read'] },
  { name: 'CreditNoteForm', component: CreditNoteFormScreen, requires: ['invoice.issue'] },
  {
    name: 'BillingDetails',
    component: BillingDetailsScreen,
    requires: ['settings.write', 'invoice.issue'],
  },
];
