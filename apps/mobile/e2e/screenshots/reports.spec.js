import { buildHall } from '../../test/hall';
import { ApiClient, test } from '../support/fixtures';

async function captureReports(app, capture, suffix = '') {
  for (const name of ['Collections', 'Dues', 'Occupancy', 'Enquiries', 'GST']) {
    await app.press(name, 'radio');
    await capture(`report-${name.toLowerCase()}${suffix}`);
  }
}

test('reports', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Reports');
  await captureReports(app, capture);
  await app.press('Year', 'tab');
  await capture('report-gst-year');
});

test('reports of a new account', async ({ app, capture }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Reports');
  await captureReports(app, capture, '-empty');
});
