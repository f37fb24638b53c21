import { act, screen } from '@testing-library/react-native';

import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../../test/changes';
import { buildHall } from '../../test/hall';
import { flushUpdates, press, renderApp } from '../../test/renderApp';

const hall = buildHall();
const rival = hall.buildBooking();
const booking = hall.buildBooking({ eventType: 'Reception' });
const conflictWithAdvance = [[buildCreateOf('booking', booking)], [buildPaymentCreate(booking)]];

async function saveOffline(mutations, route = 'SyncChanges') {
  const app = await renderApp({ route, records: { ...hall.records, booking: [rival] } });
  await act(async () => {
    app.services.network.setOnline(false);
    for (const changes of mutations) await app.actions.saveMutation(changes);
  });
  return app;
}

async function saveAndReconnect(mutations) {
  const app = await saveOffline(mutations);
  act(() => app.services.network.setOnline(true));
  await flushUpdates();
  return app;
}

it('opens from the offline banner and names the waiting payment', async () => {
  await saveOffline([[buildPaymentCreate(rival)]], 'More');

  await press(/Offline – 1 change waiting/);

  expect(await screen.findByText('Anil Kulkarni wedding')).toBeVisible();
  expect(screen.getByText('₹50,000')).toBeVisible();
});

it("lists a waiting payment's mode, date and reference", async () => {
  await saveOffline([[buildPaymentCreate(rival, { mode: 'cheque', reference: '004512' })]]);

  expect(await screen.findByText('Payment · Cheque · 1 Dec 2026 · 004512')).toBeVisible();
});

it('keeps the banner as plain text while the list is open', async () => {
  await saveOffline([[buildPaymentCreate(rival)]], 'More');

  await press(/Offline – 1 change waiting/);

  expect(screen.getByText('Offline – 1 change waiting')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Offline/ })).toBeNull();
});

it('shows no banner and no change once the queue is sent', async () => {
  await saveAndReconnect([[buildPaymentCreate(rival)]]);

  expect(await screen.findByText('Nothing is waiting')).toBeVisible();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

it('reports the end of a manual sync when no change is listed', async () => {
  const { services } = await renderApp({ route: 'SyncChanges' });

  await press('Sync now');

  expect(services.snackbar.show).toHaveBeenCalledWith('Sync finished');
});

it('says why a change was refused', async () => {
  await saveAndReconnect([[buildRawUpdate('booking', rival, { guests: 0 })]]);

  expect(await screen.findByText(/One of the details is not valid/)).toBeVisible();
  expect(screen.getByText('1 change needs your attention')).toBeVisible();
});

it('opens Resolve for a taken slot', async () => {
  await saveAndReconnect(conflictWithAdvance);

  await press('Resolve');

  expect(await screen.findByRole('heading', { name: 'Resolve conflict' })).toBeVisible();
});

it('names the money before a discard, and keeps it when the user declines', async () => {
  const { store } = await saveAndReconnect(conflictWithAdvance);
  await press('Discard');
  expect(screen.getByText(/The record of ₹50,000 in payments will be lost/)).toBeVisible();

  await press('Keep it');

  expect(store.getState().queue).toHaveLength(2);
});

it('discards a change and its dependant after confirmation', async () => {
  await saveAndReconnect(conflictWithAdvance);
  await press('Discard');

  await press('Discard');

  expect(await screen.findByText('Nothing is waiting')).toBeVisible();
});
