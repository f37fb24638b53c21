import { getBookingStatus, getDefaultHoldUntil } from './bookings';
import { getToday } from './dates';

describe('getBookingStatus', () => {
  const hold = { status: 'tentative', date: '2027-12-20', holdUntil: '2027-12-10' };

  it('keeps a hold live at 23:59 Indian time on its last day', () => {
    const today = getToday(Date.parse('2027-12-10T23:59:00+05:30'));
    expect(getBookingStatus(hold, today)).toBe('tentative');
  });

  it('expires a hold at 00:00 Indian time after its last day', () => {
    const today = getToday(Date.parse('2027-12-11T00:00:00+05:30'));
    expect(getBookingStatus(hold, today)).toBe('expired');
  });

  it('never expires a hold without an end', () => {
    expect(getBookingStatus({ ...hold, holdUntil: null }, '2028-01-01')).toBe('tentative');
  });

  it.each([
    ['2027-12-20', 'confirmed'],
    ['2027-12-21', 'completed'],
  ])('derives completion of a confirmed booking on %s', (today, expected) => {
    expect(getBookingStatus({ ...hold, status: 'confirmed' }, today)).toBe(expected);
  });
});

describe('getDefaultHoldUntil', () => {
  it.each([
    ['3 days ahead', '2027-12-20', '2027-12-04'],
    ['the event date when that is sooner', '2027-12-02', '2027-12-02'],
    ['null for a past event', '2027-11-30', null],
  ])('returns %s', (_, eventDate, expected) => {
    expect(getDefaultHoldUntil(eventDate, '2027-12-01')).toBe(expected);
  });
});
