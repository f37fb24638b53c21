import { getSourceLineItemId } from '../lib/domain/ids';
import { buildDelete, mergeChanges } from '../lib/sync/changes';
import { createTestStore, restartPhone } from '../test/createTestStore';
import { buildCustomer, buildEnquiry, buildLineItem, buildRoomAssignment } from '../test/factories';
import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../test/changes';
import { buildHall } from '../test/hall';
import { listSyncChanges, summarizeDiscard } from './syncChanges';

const hall = buildHall();
const rival = hall.buildBooking();
const customer = buildCustomer({ name: 'Farida Shaikh' });
const booking = hall.buildBooking({ customerId: customer.id, status: 'tentative' });
const creation = [buildCreateOf('customer', customer), buildCreateOf('booking', booking)];
const buildMove = (fields) =>
  buildRawUpdate('booking', booking, {
    venueId: hall.venue.id,
    date: booking.date,
    slotIds: booking.slotIds,
    ...fields,
  });

/** Saves each list of changes offline as a mutation, and then syncs. */
async function syncOfflineMutations(mutations, { records, ...options } = {}) {
  const phone = await createTestStore({
    records: { ...hall.records, booking: [rival], ...records },
    ...options,
  });
  const { actions, services, server, store } = phone;
  services.network.setOnline(false);
  for (const changes of mutations) await actions.saveMutation(changes);
  services.network.setOnline(true);
  await actions.syncNow();
  return {
    ...phone,
    mutationId: store.getState().queue[0]?.mutation.id,
    getRecord: (entity, { id }) => store.getState().records.get(entity, id),
    getServerRecord: (entity, { id }) =>
      server.listRecords(entity).find((record) => record.id === id),
    listStates: () => listSyncChanges(store.getState().queue).map(({ state }) => state),
  };
}

describe('a new booking whose slot was taken', () => {
  const guestUpdates = Array.from({ length: 99 }, (_, index) => [
    buildRawUpdate('booking', booking, { guests: 401 + index }),
  ]);
  const unrelatedUpdate = [buildRawUpdate('customer', hall.customer, { name: 'Anil K' })];
  const mutations = [creation, [buildPaymentCreate(booking)], ...guestUpdates, unrelatedUpdate];
  const resolveWith = async ({ actions, mutationId }, change) => {
    await actions.resolveMutation(mutationId, mergeChanges(creation, [change]));
    await actions.syncNow();
  };

  it('is marked as a conflict that names the other booking', async () => {
    const { getRecord } = await syncOfflineMutations([creation]);

    expect(getRecord('booking', booking)).toMatchObject({
      syncState: 'conflict',
      rejection: { code: 'slot_conflict', conflictingId: rival.id },
    });
  });

  it('blocks its 100 dependants and lets an unrelated change sync', async () => {
    const { listStates, getServerRecord } = await syncOfflineMutations(mutations);

    expect(listStates()).toEqual(['conflict', ...Array(100).fill('blocked')]);
    expect(getServerRecord('customer', hall.customer).name).toBe('Anil K');
  });

  it('keeps the conflict and the advance across a restart', async () => {
    const { store } = await restartPhone(await syncOfflineMutations(mutations));

    const { records } = store.getState();
    expect(records.get('booking', booking.id).syncState).toBe('conflict');
    expect(records.listBy('payment', 'bookingId', booking.id)).toHaveLength(1);
  });

  it('syncs with its advance and later edits once it has another slot', async () => {
    const phone = await syncOfflineMutations(mutations);
    phone.clock.advance(60_000);

    await resolveWith(phone, buildMove({ slotIds: [hall.morning.id] }));

    expect(phone.getServerRecord('booking', booking)).toMatchObject({
      slotIds: [hall.morning.id],
      guests: 499,
    });
    expect(phone.server.listRecords('payment')).toHaveLength(1);
    expect(phone.listStates()).toEqual([]);
  });

  it('is not moved again by a dependant that was saved before the resolution', async () => {
    const phone = await syncOfflineMutations([
      creation,
      [buildMove({ date: '2040-12-20', guests: 50 })],
    ]);

    await resolveWith(phone, buildMove({ date: '2040-12-25' }));

    expect(phone.getServerRecord('booking', booking)).toMatchObject({
      date: '2040-12-25',
      guests: 50,
    });
  });

  it('is cancelled with its advance, and without its rooms, confirmation and enquiry stage', async () => {
    const enquiry = buildEnquiry({ venueId: hall.venue.id, customerId: hall.customer.id });
    const stay = buildRoomAssignment({ roomId: hall.room.id, bookingId: booking.id });
    const stayLine = buildLineItem({
      id: getSourceLineItemId(stay.id),
      sourceId: stay.id,
      bookingId: booking.id,
      kind: 'room',
    });
    const { actions, mutationId, server, getServerRecord, listStates } = await syncOfflineMutations(
      [
        [...creation, buildRawUpdate('enquiry', enquiry, { stage: 'won', bookingId: booking.id })],
        [buildCreateOf('roomAssignment', stay), buildCreateOf('lineItem', stayLine)],
        [buildPaymentCreate(booking), buildRawUpdate('booking', booking, { status: 'confirmed' })],
      ],
      { records: { enquiry: [enquiry] } },
    );

    await actions.cancelRejectedBooking(mutationId);
    await actions.syncNow();

    const countRecords = (entity) => server.listRecords(entity).length;
    expect(getServerRecord('booking', booking).status).toBe('cancelled');
    expect(['payment', 'roomAssignment', 'lineItem'].map(countRecords)).toEqual([1, 0, 0]);
    expect(getServerRecord('enquiry', enquiry).stage).toBe('new');
    expect(listStates()).toEqual([]);
  });

  it('names the money that a discard would lose', async () => {
    const { store, mutationId } = await syncOfflineMutations(mutations);

    expect(summarizeDiscard(store.getState().queue, mutationId)).toEqual({
      dependantCount: 100,
      paymentPaise: 50_000_00,
    });
  });

  it('is discarded with its dependants', async () => {
    const { actions, mutationId, listStates, getRecord } = await syncOfflineMutations(mutations);

    await actions.discardMutation(mutationId);

    expect(listStates()).toEqual([]);
    expect(getRecord('booking', booking)).toBeUndefined();
  });

  it('syncs on retry once the slot is free', async () => {
    const { actions, mutationId, getServerRecord } = await syncOfflineMutations([creation]);
    await actions.saveMutation([buildDelete('booking', rival.id)]);
    await actions.syncNow();

    await actions.retryMutation(mutationId);
    await actions.syncNow();

    expect(getServerRecord('booking', booking)).toBeDefined();
  });
});

it('shows the hold as live and the new booking as a conflict when a hold release is refused', async () => {
  const release = buildRawUpdate('booking', rival, { status: 'cancelled', isHoldRelease: true });

  const { getRecord } = await syncOfflineMutations([[release, ...creation]]);

  expect(getRecord('booking', rival)).toEqual(rival);
  expect(getRecord('booking', booking).rejection.code).toBe('hold_not_expired');
});

it('keeps the original slot and price, and the other edits, of a refused move', async () => {
  const original = { ...booking, customerId: hall.customer.id, slotIds: [hall.morning.id] };
  const hallLine = buildLineItem({ bookingId: booking.id, unitPaise: 75_000_00 });
  const { actions, mutationId, getServerRecord } = await syncOfflineMutations(
    [[buildMove({ guests: 80 }), buildRawUpdate('lineItem', hallLine, { unitPaise: 100_000_00 })]],
    { records: { booking: [rival, original], lineItem: [hallLine] } },
  );

  await actions.keepOriginal(mutationId);
  await actions.syncNow();

  expect(getServerRecord('booking', booking)).toMatchObject({
    slotIds: [hall.morning.id],
    guests: 80,
  });
  expect(getServerRecord('lineItem', hallLine).unitPaise).toBe(75_000_00);
});

it('applies the first and third of three mutations when the second is invalid', async () => {
  const { getRecord, listStates } = await syncOfflineMutations(
    [{ note: 'First' }, { guests: 0 }, { eventType: 'Third' }].map((fields) => [
      buildRawUpdate('booking', rival, fields),
    ]),
  );

  expect(listStates()).toEqual(['failed']);
  expect(getRecord('booking', rival)).toMatchObject({
    note: 'First',
    guests: 300,
    eventType: 'Third',
    syncState: 'failed',
    rejection: { code: 'invalid_field', field: 'guests' },
  });
});

it('shows a record again when its deletion is forbidden', async () => {
  const { getRecord } = await syncOfflineMutations([[buildDelete('booking', rival.id)]], {
    role: 'frontdesk',
  });

  expect(getRecord('booking', rival).rejection.code).toBe('forbidden');
});

it('never discards a mutation whose outcome is unknown', async () => {
  const { actions, services, store } = await createTestStore({ records: hall.records });
  services.network.setOnline(false);
  await actions.saveMutation(creation);

  const discarding = actions.discardMutation(store.getState().queue[0].mutation.id);

  await expect(discarding).rejects.toMatchObject({ code: 'mutation_resent' });
  expect(store.getState().queue).toHaveLength(1);
});
