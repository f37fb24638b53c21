import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { fill, press, renderApp } from '../../test/renderApp';

const DAMAGES = { kind: 'addon', description: 'Broken chairs', unitPaise: 2_000_00 };

async function renderClosing({ role, ...overrides } = {}) {
  const { recordsByEntity, booking } = buildBilledBooking({
    booking: { date: '2026-11-30' },
    payments: [{ kind: 'deposit', mode: 'cash' }],
    ...overrides,
  });
  const { store } = await renderApp({
    route: 'CloseEvent',
    params: { bookingId: booking.id },
    role,
    records: recordsByEntity,
  });
  return (entity) => store.getState().records.list(entity);
}

test('keeps the deposit unless the user settles it', async () => {
  const listRecords = await renderClosing();
  await press('Save and review invoice');
  expect(listRecords('payment')).toHaveLength(1);
});

test('applies part of the deposit and returns the rest', async () => {
  const listRecords = await renderClosing();
  await press('Apply to bill', 'radio');
  await fill('Amount to apply', '8000');
  await press('Save and review invoice');
  expect(listRecords('payment')).toMatchObject([
    { kind: 'deposit' },
    { kind: 'deposit_applied', amountPaise: 8_000_00 },
    { kind: 'deposit_refund', amountPaise: 42_000_00, mode: 'cash' },
  ]);
});

test('removes an extra that was added earlier', async () => {
  const listRecords = await renderClosing({ lineItems: [{}, DAMAGES] });
  await press(/Broken chairs/);
  await press('Remove item');
  await press('Save and review invoice');
  expect(listRecords('lineItem')).toMatchObject([{ kind: 'hall' }]);
});

test('raises the rate of a room above ₹7,500 a night in the item editor', async () => {
  await renderClosing();
  await press('Add item');
  await press('Room', 'radio');
  await fill('Price before GST', '9000');
  expect(screen.getByLabelText('GST rate')).toHaveDisplayValue('18');
});

test('offers an accountant no extras', async () => {
  await renderClosing({ role: 'accountant' });
  expect(screen.queryByText('Extras')).toBeNull();
});
