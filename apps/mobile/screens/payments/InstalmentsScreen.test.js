import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { fill, press, renderApp } from '../../test/renderApp';

async function renderRoute(route) {
  const { recordsByEntity, booking, venue } = buildBilledBooking();
  const { store } = await renderApp({
    route,
    params: { bookingId: booking.id, venueId: venue.id },
    records: recordsByEntity,
  });
  return (entity) => store.getState().records.list(entity)[0];
}

test('gives the last instalment the rest of the total', async () => {
  const getSaved = await renderRoute('Instalments');
  await press('50% · 50%');
  await fill('Amount', '18000');
  await press('Save');
  expect(getSaved('booking').instalments).toEqual([
    { dueOn: '2026-12-01', amountPaise: 18_000_00 },
    { dueOn: '2026-12-12', amountPaise: 100_000_00 },
  ]);
});

test('refuses instalments above the total', async () => {
  await renderRoute('Instalments');
  await press('50% · 50%');
  await fill('Amount', '118001');
  await press('Save');
  expect(screen.getByText('These add up to more than the total')).toBeVisible();
});

test("saves a venue's default plan", async () => {
  const getSaved = await renderRoute('BillingDefaults');
  await press('50% · 50%');
  await press('Save');
  expect(getSaved('venue').instalmentPlan).toEqual([
    { percent: 50 },
    { percent: 50, daysBeforeEvent: 0 },
  ]);
});

test('refuses a default plan that does not add up to 100%', async () => {
  await renderRoute('BillingDefaults');
  await press('50% · 50%');
  await fill('Share', '40');
  await press('Save');
  expect(screen.getByText('The shares must add up to 100%')).toBeVisible();
});
