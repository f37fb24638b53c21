import { BillingDefaultsScreen } from './BillingDefaultsScreen';
import { InstalmentsScreen } from './InstalmentsScreen';
import { PaymentFormScreen } from './PaymentFormScreen';
import { PaymentsScreen } from './PaymentsScreen';
import { ReceiptScreen } from './ReceiptScreen';

export default [
  { name: 'Payments', component: PaymentsScreen, requires: ['payment.read'] },
  { name: 'PaymentForm', component: PaymentFormScreen, requires: ['payment.write'] },
  { name: 'Receipt', component: ReceiptScreen, requires: ['payment.read'] },
  {
    name: 'Instalments',
    component: InstalmentsScreen,
    requires: ['booking.write', 'booking.confirm'],
  },
  { name: 'BillingDefaults', component: BillingDefaultsScreen, requires: ['settings.write'] },
];
