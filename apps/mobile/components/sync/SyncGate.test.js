import { screen } from '@testing-library/react-native';

import { OWNER_PHONE, createTestStore, restartPhone } from '../../test/createTestStore';
import { createFakeDeviceServices } from '../../test/fakeDeviceServices';
import { press, renderStore } from '../../test/renderApp';

it('explains a failed first sync, and opens the app on Retry', async () => {
  const { actions, server, store } = await createTestStore({
    isSignedIn: false,
    services: createFakeDeviceServices(),
  });
  const pull = server.setRoute('GET /sync', () => ({ status: 503 }));
  await actions.api.auth.requestOtp({ phone: OWNER_PHONE });
  await actions.verifyOtp({ phone: OWNER_PHONE, code: server.getLastCode() });
  await renderStore(store);
  expect(screen.getByText(/The server is not answering/)).toBeVisible();
  server.setRoute('GET /sync', pull);

  await press('Retry');

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeVisible();
});

it('says that nothing is erased when storage cannot be read, and opens the app on Retry', async () => {
  const phone = await createTestStore({ services: createFakeDeviceServices() });
  jest
    .spyOn(phone.services.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  await renderStore((await restartPhone(phone)).store);
  expect(screen.getByText(/Nothing has been erased/)).toBeVisible();

  await press('Retry');

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeVisible();
});

it('says that waiting changes are safe when the records are unreadable offline', async () => {
  const phone = await createTestStore({ services: createFakeDeviceServices() });
  const { network, storage } = phone.services;
  network.setOnline(false);
  const manifestKey = [...storage.values.keys()].find((key) => key.endsWith('/manifest'));
  storage.values.set(manifestKey, '{');

  await renderStore((await restartPhone(phone)).store);

  expect(screen.getByText(/Your waiting changes are safe/)).toBeVisible();
});
