import { AxiosError } from 'axios';
import { buildUpdate } from '../lib/sync/changes';
import { createTestStore } from '../test/createTestStore';
import { buildCustomer } from '../test/factories';
import { buildCreateOf, buildPaymentCreate } from '../test/changes';
import { buildHall } from '../test/hall';
import { waitForState } from '../test/waitForState';
import { selectWaitingCount } from './queue';

const hall = buildHall();
const booking = hall.buildBooking({
  discountPaise: 500_00,
  note: 'Jain food',
  holdUntil: '2026-12-04',
});
const records = { ...hall.records, booking: [booking] };
const getBooking = ({ store }) => store.getState().records.get('booking', booking.id);

describe('saving', () => {
  it('shows an offline save as pending', async () => {
    const phone = await createTestStore({ records });
    phone.services.network.setOnline(false);

    await phone.actions.saveMutation([buildUpdate('booking', booking, { guests: 320 })]);

    expect(getBooking(phone)).toMatchObject({ guests: 320, syncState: 'pending' });
    expect(selectWaitingCount(phone.store.getState())).toBe(1);
  });

  it('sends the queue by itself when the network returns', async () => {
    const phone = await createTestStore({ records });
    phone.services.network.setOnline(false);
    await phone.actions.saveMutation([buildUpdate('booking', booking, { guests: 320 })]);

    phone.services.network.setOnline(true);
    await waitForState(phone.store, ({ queue }) => queue.length === 0);

    expect(getBooking(phone).syncState).toBeUndefined();
    expect(phone.server.listRecords('booking')[0].guests).toBe(320);
  });

  it('stores a zero, an empty string and a null', async () => {
    const { actions, server } = await createTestStore({ records });
    const expected = { discountPaise: 0, note: '', holdUntil: null };

    await actions.saveMutation([buildUpdate('booking', booking, expected)]);
    await actions.syncNow();

    expect(server.listRecords('booking')[0]).toMatchObject(expected);
  });

  it('refuses a mutation of 501 changes', async () => {
    const { actions } = await createTestStore();
    const changes = Array.from({ length: 501 }, () => buildCreateOf('customer', buildCustomer()));

    await expect(actions.saveMutation(changes)).rejects.toMatchObject({ code: 'limit_exceeded' });
  });
});

describe('pushing', () => {
  function recordPushSizes(server, shouldTimeOut = () => false, errorCode = 'ETIMEDOUT') {
    const sizes = [];
    const push = server.setRoute('POST /sync/push', (request) => {
      sizes.push(request.body.mutations.length);
      if (shouldTimeOut(sizes.at(-1))) throw new AxiosError('timeout', errorCode);
      return push(request);
    });
    return sizes;
  }

  async function saveCustomersOffline({ actions, services }, count) {
    services.network.setOnline(false);
    for (let index = 0; index < count; index++) {
      await actions.saveMutation([buildCreateOf('customer', buildCustomer())]);
    }
    services.network.setOnline(true);
  }

  it('keeps one payment and a later edit when the response to a push is lost', async () => {
    const phone = await createTestStore({ records });
    const { actions, server, services } = phone;
    const push = server.setRoute('POST /sync/push', (request) => {
      push(request);
      server.setRoute('POST /sync/push', push);
      services.network.setOnline(false);
      throw new AxiosError('timeout', 'ETIMEDOUT');
    });
    const newBooking = hall.buildBooking({ date: '2040-12-13' });
    await actions.saveMutation([
      buildCreateOf('booking', newBooking),
      buildPaymentCreate(newBooking),
    ]);
    await actions.refresh();

    await actions.saveMutation([buildUpdate('booking', newBooking, { guests: 450 })]);
    services.network.setOnline(true);
    await actions.syncNow();

    expect(server.listRecords('payment')).toHaveLength(1);
    expect(server.listRecords('booking')[1].guests).toBe(450);
    expect(phone.store.getState().queue).toEqual([]);
  });

  it('splits a queue of 501 mutations into two pushes', async () => {
    const phone = await createTestStore();
    const sizes = recordPushSizes(phone.server);

    await saveCustomersOffline(phone, 501);
    await phone.actions.syncNow();

    expect(sizes).toEqual([500, 1]);
  });

  it.each([
    ['iOS', 'ETIMEDOUT'],
    ['Android', 'ERR_NETWORK'],
  ])('halves a push that timed out, as %s reports it', async (_, errorCode) => {
    const phone = await createTestStore();
    const sizes = recordPushSizes(phone.server, (size) => size > 4, errorCode);

    await saveCustomersOffline(phone, 8);
    await phone.actions.refresh();
    await phone.actions.syncNow();

    expect(sizes).toEqual([8, 4, 4]);
  });

  it.each([429, 500, 503])('keeps the mutation waiting after a %i', async (status) => {
    const phone = await createTestStore({ records });
    phone.server.setRoute('POST /sync/push', () => ({ status }));

    await phone.actions.saveMutation([buildUpdate('booking', booking, { guests: 320 })]);

    await expect(phone.actions.syncNow()).rejects.toMatchObject({ status });
    expect(getBooking(phone).syncState).toBe('pending');
  });

  it('retries no sooner than Retry-After', async () => {
    jest.useFakeTimers();
    const { actions, server, store } = await createTestStore({ records });
    const push = server.setRoute('POST /sync/push', () => ({
      status: 429,
      headers: { 'retry-after': '30' },
    }));
    await actions.saveMutation([buildUpdate('booking', booking, { guests: 320 })]);
    await jest.advanceTimersByTimeAsync(0);
    server.setRoute('POST /sync/push', push);

    await jest.advanceTimersByTimeAsync(29_000);
    const countBefore = selectWaitingCount(store.getState());
    await jest.advanceTimersByTimeAsync(1_000);

    expect([countBefore, selectWaitingCount(store.getState())]).toEqual([1, 0]);
  });

  afterEach(() => jest.useRealTimers());
});
