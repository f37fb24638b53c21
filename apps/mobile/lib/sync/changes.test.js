import { buildBooking } from '../../test/factories';
import { buildCreate, buildDelete, buildUpdate, mergeChanges } from './changes';

describe('buildUpdate', () => {
  const booking = buildBooking({ venueId: 'v1', slotIds: ['s1'], holdUntil: undefined });

  it('carries only the fields that differ', () => {
    const values = { guests: 320, slotIds: ['s1'], holdUntil: null, note: undefined };

    expect(buildUpdate('booking', booking, values).fields).toEqual({ guests: 320 });
  });

  it('carries a whole field group when one of its fields differs', () => {
    expect(buildUpdate('booking', booking, { date: '2027-01-05' }).fields).toEqual({
      venueId: 'v1',
      date: '2027-01-05',
      slotIds: ['s1'],
    });
  });

  it('returns null when nothing differs', () => {
    expect(buildUpdate('booking', booking, { guests: 300 })).toBeNull();
  });
});

describe('mergeChanges', () => {
  const creation = buildCreate('booking', 'b1', { guests: 300, note: 'Jain food' });

  it('folds an update into a create', () => {
    const update = buildUpdate('booking', { id: 'b1' }, { guests: 320 });

    expect(mergeChanges([creation], [update])).toEqual([
      buildCreate('booking', 'b1', { guests: 320, note: 'Jain food' }),
    ]);
  });

  it('drops a create that is deleted', () => {
    expect(mergeChanges([creation], [buildDelete('booking', 'b1')])).toEqual([]);
  });
});
