import { screen } from '@testing-library/react-native';

import { buildUpdate } from '../../../lib/sync/changes';
import { buildCreateOf, buildRawUpdate } from '../../../test/changes';
import { buildLineItem, buildRoomAssignment } from '../../../test/factories';
import { pickDateTime, press } from '../../../test/renderApp';
import {
  date,
  hall,
  otherBooking,
  pressAndSync,
  renderRejection,
} from '../../../test/renderRejection';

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

  it("leaves another phone's room for an early arrival when it stays in the original slot", async () => {
    const nextDayBooking = { ...booking, date: '2027-03-21' };
    const otherStay = buildStay(date, '2027-03-22');
    const { getServerRecord } = await renderRejection({
      records: { booking: [nextDayBooking] },
      mutations: [[move]],
      otherRecords: { booking: [otherBooking], roomAssignment: [otherStay] },
    });

    await pressAndSync('Keep the original slot');

    expect(getServerRecord('roomAssignment', otherStay).checkIn).toBe(date);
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

describe('a rejected move of several functions', () => {
  const wedding = hall.buildBooking({ date: '2027-03-09' });
  const reception = hall.buildBooking({
    date: '2027-03-10',
    eventType: 'Reception',
    parentBookingId: wedding.id,
  });
  const records = { booking: [wedding, reception] };
  const move = [
    buildUpdate('booking', wedding, { date: '2027-03-19' }),
    buildUpdate('booking', reception, { date }),
  ];

  it('names the other functions', async () => {
    await renderRejection({ records, mutations: [move] });

    expect(screen.getByText(/^Wedding · 19 Mar 2027/)).toBeOnTheScreen();
  });

  it("takes another function's new room back when it stays in the original slot", async () => {
    const stay = buildRoomAssignment({
      bookingId: wedding.id,
      roomId: hall.room.id,
      checkIn: '2027-03-19',
      checkOut: date,
    });
    const { getServerRecord } = await renderRejection({
      records,
      mutations: [move, [buildCreateOf('roomAssignment', stay)]],
    });

    await pressAndSync('Keep the original slot');

    expect(getServerRecord('roomAssignment', stay).checkIn).toBe('2027-03-09');
  });
});
