import { compareByFollowUp, getFollowUpStatus } from './enquiries';

describe('getFollowUpStatus', () => {
  it.each([
    ['2027-02-10', 'overdue'],
    ['2027-02-11', 'today'],
    ['2027-02-12', 'upcoming'],
    [null, null],
  ])('maps followUpOn %s to %s on 2027-02-11', (followUpOn, expected) => {
    expect(getFollowUpStatus({ stage: 'new', followUpOn }, '2027-02-11')).toBe(expected);
  });

  it.each(['won', 'lost'])('returns null for a %s enquiry', (stage) => {
    expect(getFollowUpStatus({ stage, followUpOn: '2027-02-10' }, '2027-02-11')).toBeNull();
  });
});

describe('compareByFollowUp', () => {
  it('orders the earliest follow-up first and a missing one last', () => {
    const enquiries = [null, '2027-02-15', '2027-02-10'].map((followUpOn) => ({ followUpOn }));

    const actual = enquiries.sort(compareByFollowUp).map(({ followUpOn }) => followUpOn);

    expect(actual).toEqual(['2027-02-10', '2027-02-15', null]);
  });
});
