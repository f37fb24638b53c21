import sortBy from 'lodash/sortBy';
import { createTestStore, restartPhone } from '../test/createTestStore';
import { buildCustomer } from '../test/factories';
import { buildPaymentCreate, buildRawUpdate } from '../test/changes';
import { buildHall } from '../test/hall';
import { createAppStore } from './createAppStore';

const hall = buildHall();
const booking = hall.buildBooking();
const records = { ...hall.records, booking: [booking] };

const listKeys = ({ storage }, kind) =>
  [...storage.values.keys()].filter((key) => key.startsWith(`toran/${kind}/`));
const listPayments = ({ store }) => store.getState().records.list('payment');
const getStorageErrorCode = ({ store }) => store.getState().sync.storageError?.code;

/** Makes every write fail after `allowedCount` more, and returns whether one has failed. */
function failWritesAfter({ storage }, allowedCount) {
  let writeCount = 0;
  storage.beforeWrite = () => {
    if (++writeCount > allowedCount) throw new Error('SQLITE_FULL');
  };
  return () => writeCount > allowedCount;
}

async function createPhoneWithQueuedPayment(extraRecords) {
  const phone = await createTestStore({ records: { ...records, ...extraRecords } });
  phone.services.network.setOnline(false);
  await phone.actions.saveMutation([buildPaymentCreate(booking)]);
  return phone;
}

it('starts offline with its records and queue', async () => {
  const phone = await restartPhone(await createPhoneWithQueuedPayment());

  expect(phone.store.getState().sync.isReady).toBe(true);
  expect(listPayments(phone)).toMatchObject([{ syncState: 'pending' }]);
});

it.each([
  ['an update', () => {}],
  ['a reset', (server) => server.createBackup()()],
])(
  'equals the server after a kill at each storage write of %s in several pages',
  async (_, prepareServer) => {
    let wasKilled = true;
    for (let writeCount = 0; wasKilled; writeCount++) {
      const phone = await createTestStore({ records, versionsPerPage: 1 });
      const { server, services } = phone;
      server.putRecords({ customer: Array.from({ length: 600 }, () => buildCustomer()) });
      server.putRecords({ booking: [{ ...booking, guests: 10 }] });
      server.putRecords({ room: [{ ...hall.room, number: '102' }] });
      prepareServer(server);
      const hasFailed = failWritesAfter(services, writeCount);
      await phone.actions.syncNow();
      wasKilled = hasFailed();
      await phone.actions.stop();
      failWritesAfter(services, Infinity);

      const { store, actions } = await restartPhone(phone);
      const { storageError } = store.getState().sync;
      await actions.syncNow();

      expect(storageError).toBeNull();
      for (const entity of ['customer', 'booking', 'room']) {
        expect(sortBy(store.getState().records.list(entity), 'id')).toEqual(
          sortBy(server.listRecords(entity), 'id'),
        );
      }
    }
  },
);

it('keeps a queued payment among 10,000 bookings when the network changes during loading', async () => {
  const bookings = Array.from({ length: 9999 }, () => hall.buildBooking({ status: 'cancelled' }));
  const phone = await createPhoneWithQueuedPayment({ booking: [booking, ...bookings] });
  const { storage, network } = phone.services;
  const { multiGet } = storage;
  storage.multiGet = (keys) => {
    network.setOnline(true);
    return multiGet(keys);
  };

  const { actions, store } = await restartPhone(phone);
  const loadedCount = store.getState().records.list('booking').length;
  await actions.syncNow();

  expect(loadedCount).toBe(10_000);
  expect(phone.server.listRecords('payment')).toHaveLength(1);
});

it('splits a chunk of long records to stay under the limit on a value', async () => {
  const bookings = Array.from({ length: 499 }, () => hall.buildBooking({ note: 'न'.repeat(5000) }));
  const phone = await createPhoneWithQueuedPayment({ booking: [booking, ...bookings] });

  const { store } = await restartPhone(phone);

  expect(store.getState().records.list('booking')).toHaveLength(500);
});

it('replaces only the chunk of a changed record', async () => {
  const { actions, services } = await createTestStore({ records });
  const previousKeys = listKeys(services, 'records');

  await actions.saveMutation([buildRawUpdate('booking', booking, { guests: 10 })]);
  await actions.syncNow();

  const keys = listKeys(services, 'records');
  expect(keys.filter((key) => !previousKeys.includes(key))).toHaveLength(1);
  expect(keys).toHaveLength(previousKeys.length);
});

it('refuses a save before storage has been read', async () => {
  const { services } = await createPhoneWithQueuedPayment();
  const { actions } = createAppStore(services).getState();

  await expect(actions.saveMutation([buildPaymentCreate(booking)])).rejects.toMatchObject({
    code: 'storage_unreadable',
  });
});

describe('on a full disk', () => {
  it('refuses a save and keeps the earlier one', async () => {
    const phone = await createPhoneWithQueuedPayment();
    failWritesAfter(phone.services, 0);

    await expect(phone.actions.saveMutation([buildPaymentCreate(booking)])).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(listPayments(phone)).toHaveLength(1);
  });

  it('still pushes, reports the failure, and keeps the stored queue', async () => {
    const phone = await createPhoneWithQueuedPayment();
    failWritesAfter(phone.services, 0);

    phone.services.network.setOnline(true);
    await phone.actions.syncNow();

    expect(listPayments(phone)).toMatchObject([{ receiptNo: 'HALL/R2627/0001' }]);
    expect(getStorageErrorCode(phone)).toBe('storage_full');
    expect(listKeys(phone.services, 'queue')).toHaveLength(1);
  });

  it('sends a payment that waits behind a rejected mutation', async () => {
    const phone = await createTestStore({ records });
    phone.services.network.setOnline(false);
    await phone.actions.saveMutation([buildRawUpdate('booking', booking, { guests: 0 })]);
    await phone.actions.saveMutation([buildPaymentCreate(booking)]);
    failWritesAfter(phone.services, 0);

    phone.services.network.setOnline(true);
    await phone.actions.refresh();
    await phone.actions.refresh();

    expect(phone.server.listRecords('payment')).toHaveLength(1);
  });

  it('recovers at the next sync once there is space', async () => {
    const phone = await createPhoneWithQueuedPayment();
    failWritesAfter(phone.services, 0);
    phone.services.network.setOnline(true);
    await phone.actions.syncNow();

    failWritesAfter(phone.services, Infinity);
    await phone.actions.syncNow();

    expect(getStorageErrorCode(phone)).toBeUndefined();
    expect(listKeys(phone.services, 'queue')).toEqual([]);
  });
});

describe('with an unreadable value', () => {
  it('pulls damaged records again and keeps the queue', async () => {
    const phone = await createPhoneWithQueuedPayment();
    phone.services.storage.values.set(listKeys(phone.services, 'records')[0], '[{"id":');

    const restartedPhone = await restartPhone(phone);
    const errorCode = getStorageErrorCode(restartedPhone);
    phone.services.network.setOnline(true);
    await restartedPhone.actions.syncNow();

    expect(errorCode).toBe('storage_unreadable');
    expect(listPayments(restartedPhone)).toMatchObject([{ receiptNo: 'HALL/R2627/0001' }]);
  });

  it.each([
    ['damaged', '{"formatVersion":1,"muta'],
    ['in a newer format', '{"formatVersion":2,"mutation":{"changes":[]}}'],
  ])('counts and never overwrites a queue entry that is %s', async (_, value) => {
    const phone = await createPhoneWithQueuedPayment();
    const [key] = listKeys(phone.services, 'queue');
    phone.services.storage.values.set(key, value);

    const { actions, store } = await restartPhone(phone);
    await actions.saveMutation([buildPaymentCreate(booking)]);

    expect(store.getState().sync.unreadableCount).toBe(1);
    expect(phone.services.storage.values.get(key)).toBe(value);
  });

  it('loads the queue on retry after a failed read', async () => {
    const phone = await createPhoneWithQueuedPayment();
    const { storage } = phone.services;
    const { getAllKeys } = storage;
    storage.getAllKeys = () => Promise.reject(new Error('database is locked'));
    const restartedPhone = await restartPhone(phone);
    const errorCode = getStorageErrorCode(restartedPhone);

    storage.getAllKeys = getAllKeys;
    await restartedPhone.actions.reloadStorage();

    expect(errorCode).toBe('storage_unreadable');
    expect(listPayments(restartedPhone)).toHaveLength(1);
  });
});
