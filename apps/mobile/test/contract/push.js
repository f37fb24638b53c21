import { getCateringOrderId } from '../../lib/domain/ids';
import { buildDelete } from '../../lib/sync/changes';
import { buildCateringOrder, buildEnquiry, buildRoomAssignment, buildSlot } from '../factories';
import { buildCreateOf, buildMutation, buildPaymentCreate, buildRawUpdate } from '../changes';
import { createScene } from './createScene';

export function describePush(backend) {
  let hall, booking, owner, addRole;
  beforeEach(async () => {
    ({ hall, booking, owner, addRole } = await createScene(backend, {
      discountPaise: 100,
      note: 'Jain food',
      holdUntil: '2040-12-01',
    }));
  });
  const buildEdit = (fields) => buildRawUpdate('booking', booking, fields);
  const buildStay = (overrides) =>
    buildCreateOf(
      'roomAssignment',
      buildRoomAssignment({ roomId: hall.room.id, bookingId: booking.id, ...overrides }),
    );

  it('returns 409 and names both bookings when the slot is taken', async () => {
    const rival = hall.buildBooking({ status: 'tentative' });

    const { error } = await owner.push([buildCreateOf('booking', rival)]);

    expect(error).toMatchObject({
      status: 409,
      code: 'slot_conflict',
      recordId: rival.id,
      conflictingId: booking.id,
    });
  });

  it('accepts a cancelled booking in a taken slot from the front desk', async () => {
    const frontDesk = await addRole('frontdesk');

    const { error } = await frontDesk.push([
      buildCreateOf('booking', hall.buildBooking({ status: 'cancelled' })),
    ]);

    expect(error).toBeUndefined();
  });

  it('applies nothing of a rejected mutation', async () => {
    await owner.push([
      buildRawUpdate('customer', hall.customer, { name: 'Changed' }),
      buildCreateOf('booking', hall.buildBooking()),
    ]);

    expect(await owner.list('customer')).toMatchObject([{ name: hall.customer.name }]);
  });

  it('stops at an invalid mutation, names it, and keeps the earlier one', async () => {
    const mutations = [{ note: 'First' }, { guests: 0 }, { note: 'Third' }].map((fields) =>
      buildMutation([buildEdit(fields)]),
    );

    const result = await owner.api.sync.pushMutations(mutations);

    expect(result).toMatchObject({
      appliedMutationIds: [mutations[0].id],
      error: { status: 422, code: 'invalid_field', field: 'guests', mutationId: mutations[1].id },
    });
  });

  it('reports a replayed mutation as applied and changes nothing', async () => {
    const mutation = buildMutation([buildPaymentCreate(booking)]);
    const expected = await owner.api.sync.pushMutations([mutation]);

    expect(await owner.api.sync.pushMutations([mutation])).toEqual(expected);
    expect(await owner.list('payment')).toHaveLength(1);
  });

  it('stores a zero, an empty string and a null', async () => {
    const expected = { discountPaise: 0, note: '', holdUntil: null };

    await owner.save([buildEdit(expected)]);

    expect(await owner.list('booking')).toMatchObject([expected]);
  });

  it('lets the later edit win for each field', async () => {
    await owner.save([buildEdit({ guests: 200 })], '2026-03-01T00:00:00Z');

    await owner.save([buildEdit({ guests: 100, note: 'Earlier' })], '2026-02-01T00:00:00Z');

    expect(await owner.list('booking')).toMatchObject([{ guests: 200, note: 'Earlier' }]);
  });

  it('caps a timestamp from the future', async () => {
    await owner.save([buildEdit({ guests: 100 })], '2099-01-01T00:00:00Z');

    await owner.save([buildEdit({ guests: 200 })]);

    expect(await owner.list('booking')).toMatchObject([{ guests: 200 }]);
  });

  it('applies an update of a deleted record and leaves it deleted', async () => {
    await owner.save([buildDelete('booking', booking.id)]);

    await owner.save([buildEdit({ guests: 200 })]);

    expect(await owner.list('booking')).toEqual([]);
  });

  it('updates a record whose derived id is created again', async () => {
    const order = buildCateringOrder({ id: getCateringOrderId(booking.id), bookingId: booking.id });
    await owner.save([buildCreateOf('cateringOrder', order)]);

    await owner.save([buildCreateOf('cateringOrder', { ...order, plates: 350 })]);

    expect(await owner.list('cateringOrder')).toMatchObject([{ plates: 350 }]);
  });

  it('frees the rooms of a cancelled booking', async () => {
    await owner.save([buildStay()]);

    await owner.save([buildEdit({ status: 'cancelled' })]);

    expect(await owner.list('roomAssignment')).toEqual([]);
  });

  it('refuses to convert an enquiry twice', async () => {
    const enquiry = buildEnquiry({ venueId: hall.venue.id, customerId: hall.customer.id });
    const secondBooking = hall.buildBooking({ date: '2040-12-13' });
    const buildConversion = ({ id }) =>
      buildRawUpdate('enquiry', enquiry, { stage: 'won', bookingId: id });
    await owner.save([buildCreateOf('enquiry', enquiry)]);
    await owner.save([buildConversion(booking)]);

    const { error } = await owner.push([
      buildCreateOf('booking', secondBooking),
      buildConversion(secondBooking),
    ]);

    expect(error).toMatchObject({ status: 409, code: 'enquiry_converted' });
  });

  it.each([
    [
      409,
      'room_conflict',
      () => [buildStay(), buildStay({ checkIn: '2026-12-11', checkOut: '2026-12-13' })],
    ],
    [
      422,
      'slot_overlap',
      () => [
        buildCreateOf(
          'slot',
          buildSlot({ venueId: hall.venue.id, label: 'Night', start: '22:00', end: '02:00' }),
        ),
      ],
    ],
    [409, 'hold_not_expired', () => [buildEdit({ status: 'cancelled', isHoldRelease: true })]],
    [409, 'invalid_transition', () => [buildEdit({ status: 'tentative' })]],
    [409, 'duplicate_record', () => [buildCreateOf('customer', hall.customer)]],
    [422, 'not_found', () => [buildRawUpdate('booking', hall.buildBooking(), { guests: 5 })]],
    [422, 'invalid_field', () => [buildEdit({ colour: 'red' })]],
  ])('returns %i %s', async (status, code, buildChanges) => {
    expect((await owner.push(buildChanges())).error).toMatchObject({ status, code });
  });

  it.each([
    ['frontdesk', 'edits a confirmed booking', () => buildEdit({ guests: 5 })],
    ['frontdesk', 'records a payment', () => buildPaymentCreate(booking)],
    ['accountant', 'deletes a booking', () => buildDelete('booking', booking.id)],
    [
      'manager',
      'changes a rate',
      () => buildRawUpdate('slot', hall.evening, { baseRatePaise: 100 }),
    ],
    ['staff', 'edits a customer', () => buildRawUpdate('customer', hall.customer, { name: 'X' })],
  ])('returns 403 when the role %s %s', async (role, _, buildChange) => {
    const { error } = await (await addRole(role)).push([buildChange()]);

    expect(error).toMatchObject({ status: 403, code: 'forbidden' });
  });

  it("returns 403 for a booking outside the member's venues", async () => {
    const { error } = await (await addRole('manager', [])).push([buildEdit({ guests: 5 })]);

    expect(error).toMatchObject({ status: 403, code: 'forbidden' });
  });
}
