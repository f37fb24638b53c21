import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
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
