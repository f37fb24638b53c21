import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import { buildUpdate } from '../../../lib/sync/changes';
import { buildBlockChanges } from '../../../store/blocks';
import { buildHoldReleaseChanges } from '../../../store/bookingChanges';
import { createTestStore } from '../../../test/createTestStore';
import { buildEnquiry, buildLineItem, buildRoomAssignment } from '../../../test/factories';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../../../test/changes';
import { buildHall } from '../../../test/hall';
import { flushUpdates, pickDateTime, press, renderStore } from '../../../test/renderApp';

const hall = buildHall();
const date = '2027-03-20';
const otherBooking = hall.buildBooking({ date, eventType: 'Birthday' });

/** Saves `mutations` offline while another phone writes `otherRecords`, and opens Resolve. */
async function renderRejection({ records, mutations, otherRecords = { booking: [otherBooking] } }) {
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

async function pressAndSync(name) {
  await press(name);
  await flushUpdates();
}

describe('a rejected edit', () => {
  const instalments = [{ dueOn: '2027-03-10', amountPaise: 100_00 }];
  const booking = hall.buildBooking({
    date: '2027-03-10',
    slotIds: [hall.morning.id],
    instalments,
  });
  const hallLine = buildLineItem({
    bookingId: booking.id,
    description: 'Hall rental, Morning',
    unitPaise: 60_000_00,
  });
  const stay = buildRoomAssignment({
    bookingId: booking.id,
    roomId: hall.room.id,
    checkIn: '2027-03-10',
    checkOut: '2027-03-11',
  });
  const edit = [
    buildRawUpdate('booking', booking, {
      venueId: hall.venue.id,
      date,
      slotIds: [hall.evening.id],
      guests: 80,
      instalments: [{ dueOn: date, amountPaise: 100_00 }],
    }),
    buildRawUpdate('lineItem', hallLine, {
      description: 'Hall rental, Evening',
      unitPaise: 100_000_00,
    }),
    buildRawUpdate('roomAssignment', stay, {
      roomId: hall.room.id,
      checkIn: date,
      checkOut: '2027-03-21',
    }),
  ];
  const renderRejectedEdit = () =>
    renderRejection({
      records: { booking: [booking], lineItem: [hallLine], roomAssignment: [stay] },
      mutations: [edit],
    });

  it('keeps its other edits when it stays in the original slot', async () => {
    const { getServerRecord } = await renderRejectedEdit();

    await pressAndSync('Keep the original slot');

    expect(getServerRecord('booking', booking)).toMatchObject({
      date: '2027-03-10',
      slotIds: [hall.morning.id],
      guests: 80,
    });
  });

  it('keeps its price, rooms and instalments when it stays in the original slot', async () => {
    const { getServerRecord } = await renderRejectedEdit();

    await pressAndSync('Keep the original slot');

    expect(getServerRecord('lineItem', hallLine).unitPaise).toBe(60_000_00);
    expect(getServerRecord('roomAssignment', stay).checkIn).toBe('2027-03-10');
    expect(getServerRecord('booking', booking).instalments).toEqual(instalments);
  });

  it('shows the total of the slot that it asked for', async () => {
    await renderRejectedEdit();

    expect(screen.getByText('₹1,18,000')).toBeOnTheScreen();
  });

  it('is charged for the slot that resolves it', async () => {
    const { server } = await renderRejectedEdit();

    await press('Morning instead');
    await pressAndSync('Save booking');

    expect(server.listRecords('lineItem')).toMatchObject([
      { description: 'Hall rental, Morning', unitPaise: 60_000_00 },
    ]);
  });

  it('takes its rooms and instalments to the date that resolves it', async () => {
    const { getServerRecord } = await renderRejectedEdit();

    await pickDateTime('Date', '2027-03-25');
    await pressAndSync('Save booking');

    expect(getServerRecord('roomAssignment', stay).checkIn).toBe('2027-03-25');
    expect(getServerRecord('booking', booking).instalments[0].dueOn).toBe('2027-03-25');
  });
});

describe('a rejected move with a room assigned meanwhile', () => {
  const booking = hall.buildBooking({ date: '2027-03-10' });
  const move = buildRawUpdate('booking', booking, {
    venueId: hall.venue.id,
    date,
    slotIds: booking.slotIds,
  });
  const buildStay = (checkIn, checkOut) =>
    buildRoomAssignment({ bookingId: booking.id, roomId: hall.room.id, checkIn, checkOut });
  const ownStay = buildStay(date, '2027-03-21');
  const renderWithOwnStay = () =>
    renderRejection({
      records: { booking: [booking] },
      mutations: [[move], [buildCreateOf('roomAssignment', ownStay)]],
    });

  it("takes this phone's room to the date that resolves it", async () => {
    const { getServerRecord } = await renderWithOwnStay();

    await pickDateTime('Date', '2027-03-25');
    await pressAndSync('Save booking');

    expect(getServerRecord('roomAssignment', ownStay).checkIn).toBe('2027-03-25');
  });

  it("takes this phone's room back when it stays in the original slot", async () => {
    const { getServerRecord } = await renderWithOwnStay();

    await pressAndSync('Keep the original slot');

    expect(getServerRecord('roomAssignment', ownStay).checkIn).toBe('2027-03-10');
  });

  it("takes another phone's room to the date that resolves it", async () => {
    const otherStay = buildStay('2027-03-10', '2027-03-11');
    const { getServerRecord } = await renderRejection({
      records: { booking: [booking] },
      mutations: [[move]],
      otherRecords: { booking: [otherBooking], roomAssignment: [otherStay] },
    });

    await pickDateTime('Date', '2027-03-25');
    await pressAndSync('Save booking');

    expect(getServerRecord('roomAssignment', otherStay).checkIn).toBe('2027-03-25');
  });
});

describe('a rejected new booking', () => {
  const booking = hall.buildBooking({ date });
  const bookingCreate = buildCreateOf('booking', booking);

  it('takes the rooms assigned offline to the date that resolves it', async () => {
    const stay = buildRoomAssignment({
      bookingId: booking.id,
      roomId: hall.room.id,
      checkIn: date,
      checkOut: '2027-03-21',
    });
    const { getServerRecord } = await renderRejection({
      mutations: [[bookingCreate], [buildCreateOf('roomAssignment', stay)]],
    });

    await pickDateTime('Date', '2027-03-25');
    await pressAndSync('Save booking');

    expect(getServerRecord('roomAssignment', stay).checkIn).toBe('2027-03-25');
  });

  describe('with a room assigned offline that another booking has taken', () => {
    const buildStay = (bookingId, checkIn, checkOut) =>
      buildRoomAssignment({ bookingId, roomId: hall.room.id, checkIn, checkOut });
    const stay = buildStay(booking.id, date, '2027-03-21');
    const renderTakenRoom = () =>
      renderRejection({
        mutations: [[bookingCreate], [buildCreateOf('roomAssignment', stay)]],
        otherRecords: {
          booking: [otherBooking],
          roomAssignment: [buildStay(otherBooking.id, date, '2027-03-23')],
        },
      });

    it('is refused on a date when the room is taken too', async () => {
      await renderTakenRoom();

      await pickDateTime('Date', '2027-03-22');

      expect(screen.getByRole('button', { name: 'Change rooms' })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Save booking' })).toBeDisabled();
    });

    it('gets the room on a date when it is free', async () => {
      const { getServerRecord } = await renderTakenRoom();

      await pickDateTime('Date', '2027-03-25');
      await pressAndSync('Save booking');

      expect(getServerRecord('roomAssignment', stay).checkIn).toBe('2027-03-25');
    });
  });

  describe('with a function and an advance added offline', () => {
    const sangeet = hall.buildBooking({
      date: '2027-03-19',
      eventType: 'Sangeet',
      status: 'tentative',
      parentBookingId: booking.id,
    });
    const stay = buildRoomAssignment({ bookingId: sangeet.id, roomId: hall.room.id });

    async function startCancellation(scopeName) {
      const context = await renderRejection({
        mutations: [
          [bookingCreate],
          [buildCreateOf('booking', sangeet)],
          [buildCreateOf('roomAssignment', stay)],
          [buildRawUpdate('booking', sangeet, { status: 'confirmed' })],
          [buildPaymentCreate(booking, { amountPaise: 50_000_00 })],
        ],
      });
      await press('Cancel booking');
      await press(scopeName, 'radio');
      return context;
    }

    it('cancels every function and takes none of their rooms', async () => {
      const { server, getServerRecord } = await startCancellation('All 2 functions');

      await pressAndSync('Cancel booking');

      expect(getServerRecord('booking', sangeet).status).toBe('cancelled');
      expect(server.listRecords('roomAssignment')).toEqual([]);
    });

    it('keeps the other function when it is cancelled alone', async () => {
      const { getServerRecord } = await startCancellation('Only Wedding');

      await pressAndSync('Cancel booking');

      expect(getServerRecord('booking', booking).status).toBe('cancelled');
      expect(getServerRecord('booking', sangeet).status).toBe('confirmed');
    });

    it('announces no refund while a function stays', async () => {
      await startCancellation('Only Wedding');

      expect(screen.getByText('The customer and the items stay on record.')).toBeOnTheScreen();
    });
  });

  it('leaves a hold that was extended meanwhile, and takes another slot', async () => {
    const hold = { ...otherBooking, status: 'tentative', holdUntil: '2026-11-30' };
    const { getServerRecord } = await renderRejection({
      records: { booking: [hold] },
      mutations: [[...buildHoldReleaseChanges([hold]), bookingCreate]],
      otherRecords: { booking: [{ ...hold, holdUntil: '2026-12-04' }] },
    });
    expect(screen.getByText(/^The earlier hold was extended/)).toBeOnTheScreen();

    await press('Morning instead');
    await pressAndSync('Save booking');

    expect(getServerRecord('booking', hold).status).toBe('tentative');
    expect(getServerRecord('booking', booking).slotIds).toEqual([hall.morning.id]);
  });

  describe('whose enquiry another phone converted', () => {
    const enquiry = buildEnquiry({ venueId: hall.venue.id, customerId: hall.customer.id });
    const firstBooking = hall.buildBooking({ date: '2027-04-02' });
    const renderSecondConversion = () =>
      renderRejection({
        records: { enquiry: [enquiry] },
        mutations: [
          [
            bookingCreate,
            buildRawUpdate('enquiry', enquiry, { stage: 'won', bookingId: booking.id }),
          ],
        ],
        otherRecords: {
          booking: [firstBooking],
          enquiry: [{ ...enquiry, stage: 'won', bookingId: firstBooking.id }],
        },
      });

    it("shows the enquiry's booking", async () => {
      await renderSecondConversion();

      await press(/Anil Kulkarni wedding/);

      expect(screen.getByText('Friday · Evening')).toBeOnTheScreen();
    });

    it('is saved without the enquiry', async () => {
      const { getServerRecord } = await renderSecondConversion();

      await pressAndSync('Save booking');

      expect(getServerRecord('booking', booking).date).toBe(date);
      expect(getServerRecord('enquiry', enquiry).bookingId).toBe(firstBooking.id);
    });
  });
});

it('names the other functions of a rejected move', async () => {
  const wedding = hall.buildBooking({ date: '2027-03-09' });
  const reception = hall.buildBooking({
    date: '2027-03-10',
    eventType: 'Reception',
    parentBookingId: wedding.id,
  });
  const buildMove = (booking, nextDate) => buildUpdate('booking', booking, { date: nextDate });

  await renderRejection({
    records: { booking: [wedding, reception] },
    mutations: [[buildMove(wedding, '2027-03-19'), buildMove(reception, date)]],
  });

  expect(screen.getByText(/^Wedding · 19 Mar 2027/)).toBeOnTheScreen();
});

it('moves a rejected block to another slot without a hall charge', async () => {
  const values = { venueId: hall.venue.id, slotIds: [hall.evening.id], reason: 'Repairs' };
  const changes = buildBlockChanges(values, [date], randomUUID);
  const { server, getServerRecord } = await renderRejection({ mutations: [changes] });

  await press('Morning instead');
  await pressAndSync('Save');

  expect(getServerRecord('booking', changes[0]).slotIds).toEqual([hall.morning.id]);
  expect(server.listRecords('lineItem')).toEqual([]);
});
