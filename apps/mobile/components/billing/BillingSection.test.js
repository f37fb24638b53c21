import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { press, renderApp } from '../../test/renderApp';

function renderBooking(overrides) {
  const { recordsByEntity, booking } = buildBilledBooking(overrides);
  return renderApp({
    route: 'BookingDetail',
    params: { bookingId: booking.id },
    records: recordsByEntity,
  });
}

test('offers to record an advance on a booking that has no item yet', async () => {
  await renderBooking({ lineItems: [] });
  await press('Record payment');
  expect(screen.getByLabelText('Amount')).toBeVisible();
});

test('says when a returned deposit was voided', async () => {
  const voided = { kind: 'deposit', voidedAt: '2026-12-01T06:00:00Z', voidReason: 'Mistake' };
  await renderBooking({ payments: [voided, { kind: 'deposit_refund' }] });
  expect(screen.getByText(/The deposit is short by ₹50,000/)).toBeVisible();
});

test('shows an imported advance without a mode, a date or a receipt', async () => {
  await renderBooking({ payments: [{ isOpening: true, mode: 'cash', receiptNo: '' }] });
  expect(screen.getByText('Imported')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Share receipt/ })).toBeNull();
});
