import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import { buildBlockChanges } from '../../../store/blocks';
import { buildHoldReleaseChanges } from '../../../store/bookingChanges';
import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../../../test/changes';
import { buildEnquiry, buildRoomAssignment } from '../../../test/factories';
import { pickDateTime, press } from '../../../test/renderApp';
import {
  date,
  hall,
  otherBooking,
  pressAndSync,
  renderRejection,
} from '../../../test/renderRejection';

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

it('moves a rejected block to another slot without a hall charge', async () => {
  const values = { venueId: hall.venue.id, slotIds: [hall.evening.id], reason: 'Repairs' };
  const changes = buildBlockChanges(values, [date], randomUUID);
  const { server, getServerRecord } = await renderRejection({ mutations: [changes] });

  await press('Morning instead');
  await pressAndSync('Save');

  expect(getServerRecord('booking', changes[0]).slotIds).toEqual([hall.morning.id]);
  expect(server.listRecords('lineItem')).toEqual([]);
});
