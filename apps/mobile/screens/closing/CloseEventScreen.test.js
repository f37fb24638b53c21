import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { buildCateringOrder } from '../../test/factories';
import { fill, press, renderApp } from '../../test/renderApp';

const DAMAGES = { kind: 'addon', description: 'Broken chairs', unitPaise: 2_000_00 };

async function renderClosing({ role, order, ...overrides } = {}) {
  const { recordsByEntity, booking } = buildBilledBooking({
    booking: { date: '2026-11-30' },
    payments: [{ kind: 'deposit', mode: 'cash' }],
    ...overrides,
  });
  const cateringOrder = order
    ? [buildCateringOrder({ bookingId: booking.id, vegPlates: 0, ...order })]
    : [];
  const { store } = await renderApp({
    route: 'CloseEvent',
    params: { bookingId: booking.id },
    role,
    records: { ...recordsByEntity, cateringOrder },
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

test('starts the amount to apply at the balance when that is below the deposit', async () => {
  await renderClosing({ payments: [{ kind: 'deposit' }, { amountPaise: 110_000_00 }] });
  await press('Apply to bill', 'radio');
  expect(screen.getByLabelText('Amount to apply')).toHaveDisplayValue('8,000');
});

const PART_PAID_MEAL = {
  order: { plates: 300 },
  lineItems: [{ kind: 'food', qty: 300, unitPaise: 1_000_00, gstRatePct: 5 }],
  payments: [{ kind: 'deposit' }, { amountPaise: 310_000_00 }],
};

test('raises the deposit to apply when more plates raise the bill', async () => {
  await renderClosing(PART_PAID_MEAL);
  await press('Apply to bill', 'radio');
  await fill('Wedding plates', '310');
  expect(screen.getByLabelText('Amount to apply')).toHaveDisplayValue('15,500');
});

test('keeps a typed deposit amount when the bill changes', async () => {
  await renderClosing(PART_PAID_MEAL);
  await press('Apply to bill', 'radio');
  await fill('Amount to apply', '2000');
  await fill('Wedding plates', '310');
  expect(screen.getByLabelText('Amount to apply')).toHaveDisplayValue('2,000');
});

test('warns when more of the deposit is applied than is due', async () => {
  await renderClosing({ payments: [{ kind: 'deposit' }, { amountPaise: 110_000_00 }] });
  await press('Apply to bill', 'radio');
  await fill('Amount to apply', '10000');
  expect(screen.getByText('This is ₹2,000 more than is due.')).toBeTruthy();
});

test("bills a package's food for the plates served when no order was taken", async () => {
  const listRecords = await renderClosing({ lineItems: [{ kind: 'food', qty: 300 }] });
  await fill('Wedding plates', '340');
  await press('Save and review invoice');
  expect(listRecords('lineItem')).toMatchObject([{ qty: 340 }]);
});

test("keeps a package's agreed food when fewer plates are served and no order was taken", async () => {
  const listRecords = await renderClosing({ lineItems: [{ kind: 'food', qty: 300 }] });
  await fill('Wedding plates', '220');
  await press('Save and review invoice');
  expect(listRecords('lineItem')).toMatchObject([{ qty: 300 }]);
});

test.each([
  [300, '340 will be billed.'],
  [1, 'Food is not charged per plate, so this count does not change the bill.'],
])('describes the plates served beside a food line of quantity %s', async (qty, expected) => {
  await renderClosing({ order: { plates: 300 }, lineItems: [{ kind: 'food', qty }] });
  await fill('Wedding plates', '340');
  expect(screen.getByText(expected)).toBeTruthy();
});
