// The literals are what released versions wrote. A new format adds cases and changes none of these.
import { createTestStore, restartPhone } from '../test/createTestStore';
import { buildHall } from '../test/hall';

const MUTATION_ID = '5d0c7f0e-3a53-4d0b-9a43-6f1f1c1f7a01';
const CUSTOMER_ID = '5d0c7f0e-3a53-4d0b-9a43-6f1f1c1f7a02';
const VERSION_1_ENTRY = {
  formatVersion: 1,
  sequence: 7,
  mutation: {
    id: MUTATION_ID,
    updatedAt: '2026-11-30T06:00:00.000Z',
    changes: [
      {
        entity: 'customer',
        id: CUSTOMER_ID,
        operation: 'create',
        fields: { name: 'Farida Shaikh', phone: '9876500000', stateCode: '27' },
      },
    ],
  },
};

/** Restarts a synced phone offline, with `value` under a key of its user and account. */
async function restartWithValue(kind, name, value) {
  const phone = await createTestStore({ records: buildHall().records });
  const { userId, accountId } = phone.store.getState().session;
  phone.services.network.setOnline(false);
  await phone.actions.stop();
  await phone.services.storage.setItem(
    `toran/${kind}/${userId}/${accountId}/${name}`,
    JSON.stringify(value),
  );
  return { server: phone.server, ...(await restartPhone(phone)) };
}

function syncOnline({ actions, services }) {
  services.network.setOnline(true);
  return actions.syncNow();
}

it.each([
  ['queue', '7'],
  ['log', '7/1796018400000/earlier-epoch'],
])('sends a version 1 entry of the %s', async (kind, name) => {
  const phone = await restartWithValue(kind, name, VERSION_1_ENTRY);

  await syncOnline(phone);

  expect(phone.server.listRecords('customer').map(({ id }) => id)).toContain(CUSTOMER_ID);
});

it('keeps the rejection of a version 1 entry', async () => {
  const rejection = { status: 403, code: 'forbidden', mutationId: MUTATION_ID };

  const { store } = await restartWithValue('queue', '7', { ...VERSION_1_ENTRY, rejection });

  expect(store.getState().records.get('customer', CUSTOMER_ID).syncState).toBe('failed');
});

it('replaces records of another version with a new pull, and leaves none of their keys', async () => {
  const phone = await restartWithValue('records', 'manifest', { formatVersion: 0 });
  const listChunkKeys = () =>
    [...phone.services.storage.values.keys()].filter(
      (key) => key.startsWith('toran/records/') && !key.endsWith('/manifest'),
    );
  const previousKeys = listChunkKeys();
  expect(phone.store.getState().sync).toMatchObject({ isReady: false, storageError: null });

  await syncOnline(phone);

  expect(phone.store.getState().records.list('venue')).toHaveLength(1);
  expect(listChunkKeys().filter((key) => previousKeys.includes(key))).toEqual([]);
});
