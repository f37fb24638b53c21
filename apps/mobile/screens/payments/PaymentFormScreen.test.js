import { act, screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { fill, press, renderApp } from '../../test/renderApp';

async function renderForm({ kind, role, ...overrides } = {}) {
  const { recordsByEntity, booking } = buildBilledBooking(overrides);
  const context = await renderApp({
    route: 'PaymentForm',
    params: { bookingId: booking.id, kind },
    role,
    records: recordsByEntity,
  });
  return { ...context, listPayments: () => context.store.getState().records.list('payment') };
}

test('starts with the balance', async () => {
  await renderForm({ payments: [{}] });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('68,000');
});

test('saves offline and shows a provisional receipt', async () => {
  const { services, listPayments } = await renderForm();
  await act(async () => services.network.setOnline(false));
  await fill('Amount', '₹50,000/-');
  await press('Save');
  expect(await screen.findByText('Provisional')).toBeVisible();
  expect(listPayments()).toMatchObject([{ amountPaise: 50_000_00, syncState: 'pending' }]);
});

test('saves nothing when the overpayment warning is declined', async () => {
  const { listPayments } = await renderForm();
  await fill('Amount', '120000');
  await press('Save');
  await press('Cancel');
  expect(listPayments()).toEqual([]);
});

test('still shows a warning after its dialog is declined', async () => {
  await renderForm();
  await fill('Amount', '120000');
  await press('Save');
  await press('Cancel');
  await fill('Amount', '121000');
  expect(screen.getByText('This is ₹3,000 more than is due.')).toBeVisible();
});

test('saves an overpayment after the warning', async () => {
  const { listPayments } = await renderForm();
  await fill('Amount', '120000');
  await press('Save');
  await press('Save anyway');
  expect(listPayments()).toMatchObject([{ amountPaise: 120_000_00 }]);
});

test('names the legal limit for cash', async () => {
  await renderForm({ lineItems: [{ unitPaise: 200_000_00 }] });
  await press('Cash', 'radio');
  expect(screen.getByText(/forbids taking ₹2,00,000 or more in cash/)).toBeVisible();
});

test('refuses to return more than the deposit held', async () => {
  await renderForm({ kind: 'deposit_refund', payments: [{ kind: 'deposit' }] });
  await fill('Amount', '50001');
  await press('Save');
  expect(screen.getByText('The deposit held is ₹50,000')).toBeVisible();
});

test('is not permitted for the front desk', async () => {
  await renderForm({ role: 'frontdesk' });
  expect(screen.getByText('This is not part of your role')).toBeVisible();
});
