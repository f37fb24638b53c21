import { applyChanges, buildRecords, buildRoomAssignment } from '../test/factories';
import { buildHall } from '../test/hall';
import { planDateMove } from './moveDates';

const today = '2040-11-01';
const hall = buildHall();
const wedding = hall.buildBooking({
  date: '2040-12-12',
  instalments: [{ dueOn: '2040-12-12', amountPaise: 100 }],
});
const sangeet = hall.buildBooking({
  date: '2040-12-11',
  parentBookingId: wedding.id,
  status: 'tentative',
  holdUntil: '2040-12-10',
});

function planMove([sangeetDate, weddingDate], otherRecords = {}) {
  const booking = [wedding, sangeet, ...(otherRecords.booking ?? [])];
  const records = buildRecords({ ...hall.records, ...otherRecords, booking });
  const moves = [
    { booking: sangeet, date: sangeetDate },
    { booking: wedding, date: weddingDate },
  ];
  return { records, ...planDateMove(records, moves, today) };
}

it('lets a function take the slot that another leaves', () => {
  expect(planMove(['2040-12-12', '2040-12-13']).hasConflicts).toBe(false);
});

it('reports two functions that would share a slot', () => {
  expect(planMove(['2040-12-12', '2040-12-12']).conflictsById[sangeet.id].id).toBe(wedding.id);
});

it('names the booking that takes a slot on the new date', () => {
  const other = hall.buildBooking({ date: '2040-12-21' });

  const { conflictsById } = planMove(['2040-12-20', '2040-12-21'], { booking: [other] });

  expect(conflictsById).toEqual({ [sangeet.id]: undefined, [wedding.id]: other });
});

it('reports a room that is taken on the new nights', () => {
  const other = hall.buildBooking({ date: '2040-12-25' });
  const buildStay = (bookingId, checkIn, checkOut) =>
    buildRoomAssignment({ roomId: hall.room.id, bookingId, checkIn, checkOut });
  const roomAssignment = [
    buildStay(wedding.id, '2040-12-12', '2040-12-13'),
    buildStay(other.id, '2040-12-21', '2040-12-26'),
  ];

  const plan = planMove(['2040-12-20', '2040-12-21'], { booking: [other], roomAssignment });

  expect(plan.roomConflicts).toHaveLength(1);
});

it('moves the instalments that are not yet due', () => {
  const { records, changes } = planMove(['2040-12-20', '2040-12-21']);

  expect(applyChanges(records, changes).get('booking', wedding.id).instalments).toEqual([
    { dueOn: '2040-12-21', amountPaise: 100 },
  ]);
});

it('never leaves a hold running past its event', () => {
  const { records, changes } = planMove(['2040-12-01', '2040-12-02']);

  expect(applyChanges(records, changes).get('booking', sangeet.id).holdUntil).toBe('2040-12-01');
});
