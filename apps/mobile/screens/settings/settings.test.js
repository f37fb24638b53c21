import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import { buildUpdate } from '../../lib/sync/changes';
import { startStore, TEST_NOW } from '../../test/createTestStore';
import { buildVenue } from '../../test/factories';
import { press, renderApp, renderStore } from '../../test/renderApp';

const venue = buildVenue({ name: 'Lotus Hall' });
const records = { venue: [venue, buildVenue({ name: 'Rose Lawn', invoicePrefix: 'LAWN' })] };

test('hides venue settings from a role without settings.write', async () => {
  await renderApp({ route: 'Settings', role: 'manager', records });

  expect(screen.getByText('Language')).toBeOnTheScreen();
  expect(screen.queryByText('Slots and rates')).toBeNull();
});

test('keeps the chosen venue after a restart', async () => {
  const { services } = await renderApp({ route: 'Settings', records });
  await press('Venue: Lotus Hall');
  await press('Rose Lawn', 'radio');
  screen.unmount();

  await renderStore((await startStore(services)).store, { route: 'Settings' });

  expect(await screen.findByRole('button', { name: 'Venue: Rose Lawn' })).toBeOnTheScreen();
});

test('warns about unsent changes before signing out', async () => {
  const { actions, services } = await renderApp({ route: 'Settings', records });
  await act(async () => {
    services.network.setOnline(false);
    await actions.saveMutation([buildUpdate('venue', venue, { capacity: 900 })]);
  });

  await press('Sign out');

  expect(screen.getByText(/^1 change is not sent yet/)).toBeOnTheScreen();
});

test('signs another device out', async () => {
  const { server } = await renderApp({ route: 'Settings', records });
  const device = { id: randomUUID(), name: 'Redmi 12', lastUsedAt: TEST_NOW, isCurrent: false };
  const revokeDevice = jest.fn(() => ({ status: 204 }));
  server.setRoute('GET /devices', () => ({ status: 200, body: [device] }));
  server.setRoute('DELETE /devices/:id', revokeDevice);
  await press(/Signed-in phones/);

  await press('Sign out Redmi 12');
  await press('Sign out');

  expect(revokeDevice).toHaveBeenCalledWith(expect.objectContaining({ id: device.id }));
});

test('offers Retry when the devices cannot be loaded', async () => {
  const { services } = await renderApp({ route: 'Settings', records });
  await act(async () => services.network.setOnline(false));

  await press(/Signed-in phones/);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
