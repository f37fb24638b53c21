import { CUSTOMER_WRITE_PERMISSIONS } from './customerPermissions';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomersScreen } from './CustomersScreen';

export default [
  { name: 'Customers', component: CustomersScreen },
  { name: 'CustomerDetail', component: CustomerDetailScreen },
  { name: 'CustomerForm', component: CustomerFormScreen, requires: CUSTOMER_WRITE_PERMISSIONS },
];
