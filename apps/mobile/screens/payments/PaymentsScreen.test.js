import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { buildVenue } from '../../test/factories';
import { press, renderApp } from '../../test/renderApp';

const renderPayments = (overrides) =>
  renderApp({ route: 'Payments', records: buildBilledBooking(overrides).recordsByEntity });

test('explains an empty dues list', async () => {
  await renderPayments({ lineItems: [] });
  expect(screen.getByText('Nothing is due')).toBeVisible();
});

test('says how late an overdue balance is', async () => {
  await renderPayments({ booking: { date: '2026-11-26' } });
  expect(await screen.findByText('5 days overdue')).toBeVisible();
});

test('lists the payments of the previous month', async () => {
  await renderPayments({ payments: [{ paidOn: '2026-11-10', mode: 'cheque' }] });
  await press('Previous month');
  expect(screen.getByText('Collected in November')).toBeVisible();
  expect(await screen.findByText('Cheque')).toBeVisible();
});

test('has no deposits list while none is held', async () => {
  await renderPayments();
  expect(screen.queryByRole('tab', { name: /Deposits/ })).toBeNull();
});

test('lists the dues of an archived venue', async () => {
  const { recordsByEntity, venue } = buildBilledBooking({ venue: { archived: true } });
  const otherVenue = buildVenue({ name: 'Lawn', invoicePrefix: 'LAWN' });
  await renderApp({
    route: 'Payments',
    records: { ...recordsByEntity, venue: [venue, otherVenue] },
  });
  expect(await screen.findByText('Anil Kulkarni wedding')).toBeVisible();
});

test('lists a deposit that two phones both returned', async () => {
  const returned = { kind: 'deposit_refund' };
  await renderPayments({ payments: [{ kind: 'deposit' }, returned, returned] });
  await press('Deposits 1', 'tab');
  expect(await screen.findByText('−₹50,000')).toBeVisible();
});

test('shows the dues when a link names an unknown list', async () => {
  const { recordsByEntity } = buildBilledBooking();
  await renderApp({ route: 'Payments', params: { list: 'unknown' }, records: recordsByEntity });
  expect(screen.getByText('Dues outstanding')).toBeVisible();
});
