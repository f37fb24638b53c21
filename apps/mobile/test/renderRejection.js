import { createTestStore } from './createTestStore';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { buildHall } from './hall';
import { flushUpdates, press, renderStore } from './renderApp';

export const hall = buildHall();
/** The date on which `otherBooking` takes the evening. */
export const date = '2027-03-20';
export const otherBooking = hall.buildBooking({ date, eventType: 'Birthday' });

/** Saves `mutations` offline while another phone writes `otherRecords`, and opens Resolve. */
export async function renderRejection({
  records,
  mutations,
  otherRecords = { booking: [otherBooking] },
}) {
  const { store, actions, server, services } = await createTestStore({
    records: { ...hall.records, ...records },
    services: createFakeDeviceServices(),
  });
  services.network.setOnline(false);
  for (const changes of mutations) await actions.saveMutation(changes);
  server.putRecords(otherRecords);
  services.network.setOnline(true);
  await actions.refresh();
  const { mutation } = store.getState().queue.find(({ rejection }) => rejection);
  await renderStore(store, { route: 'ResolveBooking', params: { mutationId: mutation.id } });
  const getServerRecord = (entity, { id }) =>
    server.listRecords(entity).find((record) => record.id === id);
  return { server, getServerRecord };
}

/** Presses a button, and lets the sync that it starts finish. */
export async function pressAndSync(name) {
  await press(name);
  await flushUpdates();
}
