import { buildDelete, buildUpdate } from '../lib/sync/changes';
import { OWNER_PHONE, createTestStore, startPhone } from '../test/createTestStore';
import { createFakeClock } from '../test/fakeServices';
import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../test/changes';
import { buildHall } from '../test/hall';
import { waitForState } from '../test/waitForState';

const hall = buildHall();
const booking = hall.buildBooking({ discountPaise: 500_00 });
const records = { ...hall.records, booking: [booking] };
const getBooking = ({ store }) => store.getState().records.get('booking', booking.id);
const startOtherPhone = ({ server, clock }, services) =>
  startPhone(server, server.auth.signIn(OWNER_PHONE), { clock, ...services });

describe('pulling', () => {
  it('keeps showing an acknowledged booking when an older pull response arrives', async () => {
    const { actions, server, store } = await createTestStore({ records: hall.records });
    let oldReply;
    const pull = server.setRoute('GET /sync', (request) => (oldReply ??= pull(request)));
    await actions.syncNow();

    await actions.saveMutation([buildCreateOf('booking', booking)]);
    await actions.syncNow();

    expect(server.listRecords('booking')).toHaveLength(1);
    expect(getBooking({ store })).toBeDefined();
  });

  it('keeps a record deleted that another phone edited offline, also after a reinstall', async () => {
    const phone = await createTestStore({ records });
    const otherPhone = await startOtherPhone(phone);
    otherPhone.services.network.setOnline(false);
    await phone.actions.saveMutation([buildDelete('booking', booking.id)]);
    await phone.actions.syncNow();
    phone.clock.advance(60_000);
    await otherPhone.actions.saveMutation([buildUpdate('booking', booking, { guests: 320 })]);

    otherPhone.services.network.setOnline(true);
    await otherPhone.actions.syncNow();

    expect(otherPhone.store.getState().queue).toEqual([]);
    expect(getBooking(otherPhone)).toBeUndefined();
    expect(getBooking(await startOtherPhone(phone))).toBeUndefined();
  });

  it("lets a later edit stand when the earlier phone's clock is a year ahead", async () => {
    const phone = await createTestStore({ records });
    const fastPhone = await startOtherPhone(phone, {
      clock: createFakeClock('2027-12-01T06:00:00Z'),
    });
    fastPhone.services.network.setOnline(false);
    await fastPhone.actions.saveMutation([buildUpdate('booking', booking, { guests: 100 })]);
    phone.clock.advance(60_000);
    await phone.actions.saveMutation([buildUpdate('booking', booking, { guests: 200 })]);
    await phone.actions.syncNow();
    phone.clock.advance(60_000);

    fastPhone.services.network.setOnline(true);
    await fastPhone.actions.syncNow();

    expect(getBooking(fastPhone).guests).toBe(200);
  });

  it('stamps an edit later than the record that it edits', async () => {
    const { actions, services, store } = await createTestStore({
      records,
      now: '2025-01-01T00:00:00Z',
    });
    services.network.setOnline(false);

    await actions.saveMutation([buildUpdate('booking', booking, { guests: 320 })]);

    expect(store.getState().queue[0].mutation.updatedAt).toBe('2026-01-01T00:00:00.001Z');
  });

  it('shows the old records until the last page of a reset has arrived', async () => {
    const phone = await createTestStore({ records, role: 'manager', versionsPerPage: 1 });
    const { actions, server } = phone;
    server.putRecords({ member: [{ ...server.listRecords('member')[1], role: 'staff' }] });
    const discounts = new Set();
    const pull = server.setRoute('GET /sync', (request) => {
      discounts.add(getBooking(phone).discountPaise);
      return pull(request);
    });

    await actions.syncNow();

    expect([...discounts]).toEqual([500_00]);
    expect(getBooking(phone)).not.toHaveProperty('discountPaise');
  });

  it('continues a reset after the last page that arrived', async () => {
    const phone = await createTestStore({ records, versionsPerPage: 1 });
    const { actions, server } = phone;
    server.createBackup()();
    let requestCount = 0;
    const pull = server.setRoute('GET /sync', (request) =>
      ++requestCount === 2 ? { status: 503 } : pull(request),
    );
    await actions.refresh();

    await actions.syncNow();

    expect(requestCount).toBe(3);
    expect(phone.store.getState().records.list('member')).toHaveLength(1);
    expect(getBooking(phone)).toEqual(booking);
  });

  it('pulls when the socket announces a new version', async () => {
    const phone = await createTestStore({ records });
    phone.server.putRecords({ booking: [{ ...booking, guests: 320 }] });

    phone.server.sendEvent({ type: 'version', accountVersion: 99 });
    await waitForState(
      phone.store,
      (state) => state.records.get('booking', booking.id).guests !== 300,
    );

    expect(getBooking(phone).guests).toBe(320);
  });

  it('hands a reminder event to its subscriber', async () => {
    const { actions, server } = await createTestStore();
    const listener = jest.fn();
    actions.subscribeToReminders(listener);

    server.sendEvent({ type: 'reminder', reminder: { kind: 'hold_expiring' } });

    expect(listener.mock.calls).toEqual([[{ kind: 'hold_expiring' }]]);
  });
});

describe('after a database restore', () => {
  it('sends the recent mutations again', async () => {
    const { actions, server } = await createTestStore({ records });
    const restoreBackup = server.createBackup();
    await actions.saveMutation([buildPaymentCreate(booking)]);
    await actions.syncNow();

    restoreBackup();
    await actions.syncNow();

    expect(server.listRecords('payment')).toHaveLength(1);
  });

  it('does not send a mutation that is more than 7 days old', async () => {
    const { actions, server, clock } = await createTestStore({ records });
    const restoreBackup = server.createBackup();
    await actions.saveMutation([buildRawUpdate('booking', booking, { guests: 320 })]);
    await actions.syncNow();
    clock.advance(8 * 24 * 60 * 60 * 1000);
    await actions.syncNow();

    restoreBackup();
    await actions.syncNow();

    expect(server.listRecords('booking')[0].guests).toBe(300);
  });

  it('sends a payment again once another phone has sent its booking again', async () => {
    const phone = await createTestStore({ records: hall.records });
    const accountant = await startOtherPhone(phone);
    const restoreBackup = phone.server.createBackup();
    await phone.actions.saveMutation([buildCreateOf('booking', booking)]);
    await phone.actions.syncNow();
    await accountant.actions.saveMutation([buildPaymentCreate(booking)]);
    await accountant.actions.syncNow();

    restoreBackup();
    for (const { actions } of [accountant, phone, accountant]) await actions.syncNow();

    expect(phone.server.listRecords('payment')).toHaveLength(1);
  });

  it('sends a payment that was still queued once another phone has sent its booking again', async () => {
    const phone = await createTestStore({ records: hall.records });
    const restoreBackup = phone.server.createBackup();
    await phone.actions.saveMutation([buildCreateOf('booking', booking)]);
    await phone.actions.syncNow();
    const accountant = await startOtherPhone(phone);
    accountant.services.network.setOnline(false);
    await accountant.actions.saveMutation([buildPaymentCreate(booking)]);

    restoreBackup();
    accountant.services.network.setOnline(true);
    for (const { actions } of [accountant, phone, accountant]) await actions.syncNow();

    expect(phone.server.listRecords('payment')).toHaveLength(1);
  });
});
