import { findConflictingBooking, getDateStatus, listSlotAvailability } from './availability';

const candidate = { venueId: 'hall', date: '2027-12-12', slotIds: ['morning', 'evening'] };
const buildBooking = (overrides) => ({
  id: 'existing',
  venueId: 'hall',
  date: '2027-12-12',
  slotIds: ['evening'],
  status: 'confirmed',
  ...overrides,
});

describe('findConflictingBooking', () => {
  it('finds a booking that shares one slot', () => {
    expect(findConflictingBooking(candidate, [buildBooking()]).id).toBe('existing');
  });

  it('finds an expired hold, which still takes its slot', () => {
    const hold = buildBooking({ status: 'tentative', holdUntil: '2020-01-01' });
    expect(findConflictingBooking(candidate, [hold])).toBe(hold);
  });

  it('ignores the booking that is being edited', () => {
    const edited = { ...candidate, id: 'existing' };
    expect(findConflictingBooking(edited, [buildBooking()])).toBeUndefined();
  });

  it.each([
    ['cancelled', { status: 'cancelled' }],
    ['rejected by the server', { syncState: 'conflict' }],
    ['on another date', { date: '2027-12-13' }],
    ['in another slot', { slotIds: ['night'] }],
  ])('ignores a booking that is %s', (_, overrides) => {
    expect(findConflictingBooking(candidate, [buildBooking(overrides)])).toBeUndefined();
  });
});

describe('listSlotAvailability', () => {
  it('marks each slot by the booking that takes it', () => {
    const actual = listSlotAvailability([{ id: 'morning' }, { id: 'evening' }], [buildBooking()]);
    expect(actual.map(({ state }) => state)).toEqual(['free', 'booked']);
  });

  it('lists an archived slot only when a booking takes it', () => {
    const slots = ['morning', 'evening'].map((id) => ({ id, archived: true }));
    const actual = listSlotAvailability(slots, [buildBooking()]);
    expect(actual.map(({ slot }) => slot.id)).toEqual(['evening']);
  });
});

describe('getDateStatus', () => {
  it.each([
    [['free', 'free'], 'available'],
    [['booked', 'free'], 'available'],
    [['booked', 'tentative'], 'tentative'],
    [['free', 'tentative'], 'tentative'],
    [['booked', 'booked'], 'full'],
  ])('maps %j to %s', (slotStates, expected) => {
    expect(getDateStatus(slotStates)).toBe(expected);
  });
});
