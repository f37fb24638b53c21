import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { fill, press, renderApp } from '../../test/renderApp';

async function renderInstalments(overrides) {
  const { recordsByEntity, booking } = buildBilledBooking(overrides);
  const { store } = await renderApp({
    route: 'Instalments',
    params: { bookingId: booking.id },
    records: recordsByEntity,
  });
  return () => store.getState().records.get('booking', booking.id);
}

test('gives the last instalment the rest of the total', async () => {
  const getBooking = await renderInstalments();
  await press('50% · 50%');
  await fill('Amount', '18000');
  await press('Save');
  expect(getBooking().instalments).toEqual([
    { dueOn: '2026-12-01', amountPaise: 18_000_00 },
    { dueOn: '2026-12-12', amountPaise: 100_000_00 },
  ]);
});

test('refuses instalments above the total', async () => {
  await renderInstalments();
  await press('50% · 50%');
  await fill('Amount', '118001');
  await press('Save');
  expect(screen.getByText('These add up to more than the total')).toBeVisible();
});

test('says that a cancelled booking has no instalments to edit', async () => {
  await renderInstalments({ booking: { status: 'cancelled' } });
  expect(screen.getByText('This booking is cancelled')).toBeVisible();
});
