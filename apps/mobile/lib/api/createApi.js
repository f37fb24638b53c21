import { createAccountsApi } from './accounts';
import { createAuthApi } from './auth';
import { createBookingsApi } from './bookings';
import { createClient } from './client';
import { createConfigApi } from './config';
import { createDevicesApi } from './devices';
import { createDocumentsApi } from './documents';
import { createExportsApi } from './exports';
import { createImportsApi } from './imports';
import { createInvoicesApi } from './invoices';
import { createRemindersApi } from './reminders';
import { createSyncApi } from './sync';

/** Creates the server's calls, grouped by resource. `options` are those of `createClient`. */
export function createApi(options) {
  const sendRequest = createClient(options);
  return {
    accounts: createAccountsApi(sendRequest),
    auth: createAuthApi(sendRequest),
    bookings: createBookingsApi(sendRequest),
    config: createConfigApi(sendRequest),
    devices: createDevicesApi(sendRequest),
    documents: createDocumentsApi(sendRequest),
    exports: createExportsApi(sendRequest),
    imports: createImportsApi(sendRequest),
    invoices: createInvoicesApi(sendRequest),
    reminders: createRemindersApi(sendRequest),
    sync: createSyncApi(sendRequest),
  };
}
