import omit from 'lodash/omit';
import { buildDelete } from '../../lib/sync/changes';
import { applyChange } from '../../lib/sync/replay';
import { buildEnquiry } from '../factories';
import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../changes';
import { createScene } from './createScene';

export function describePull(backend) {
  let hall, booking, lineItem, owner, addRole;
  beforeEach(async () => {
    ({ hall, booking, lineItem, owner, addRole } = await createScene(backend));
  });

  it('returns only what changed after the cursor, up to the version of the push', async () => {
    const { cursor } = await owner.api.sync.pullChanges('');
    const { accountVersion } = await owner.push([
      buildRawUpdate('customer', hall.customer, { name: 'Anil K' }),
    ]);

    const page = await owner.api.sync.pullChanges(cursor);

    expect(page).toMatchObject({ accountVersion, hasMore: false, isReset: false });
    expect(page.records).toEqual({ customer: [expect.objectContaining({ name: 'Anil K' })] });
  });

  it('names a deleted booking and its line items', async () => {
    const { cursor } = await owner.api.sync.pullChanges('');
    await owner.save([buildDelete('booking', booking.id)]);

    const { deletedIds } = await owner.api.sync.pullChanges(cursor);

    expect(deletedIds).toEqual({ booking: [booking.id], lineItem: [lineItem.id] });
  });

  it.each(['booking', 'lineItem'])(
    'returns a new %s as the phone showed it while pending',
    async (entity) => {
      const changes = [buildCreateOf('booking', booking), buildCreateOf('lineItem', lineItem)];
      const changeIndex = changes.findIndex((change) => change.entity === entity);
      const pendingRecord = applyChange(undefined, changes[changeIndex], changeIndex, {
        updatedAt: '2026-01-01T00:00:00Z',
      });

      expect(await owner.list(entity)).toMatchObject([omit(pendingRecord, 'updatedAt')]);
    },
  );

  it('gives staff no amount, phone number, payment or enquiry', async () => {
    const enquiry = buildEnquiry({ venueId: hall.venue.id, customerId: hall.customer.id });
    await owner.save([buildPaymentCreate(booking), buildCreateOf('enquiry', enquiry)]);

    const { records } = await (await addRole('staff')).api.sync.pullChanges('');

    expect(records.booking).toHaveLength(1);
    expect(JSON.stringify(records)).not.toMatch(
      new RegExp(`Paise|"${hall.customer.phone}"|${enquiry.id}`),
    );
  });

  it("leaves out the bookings outside the member's venues", async () => {
    expect(await (await addRole('manager', [])).list('booking')).toEqual([]);
  });

  it("starts again from the beginning when the member's role changes", async () => {
    const member = await addRole('manager');
    const { cursor } = await member.api.sync.pullChanges('');
    await owner.save([buildRawUpdate('member', member, { role: 'staff' })]);

    const page = await member.api.sync.pullChanges(cursor);

    expect(page).toMatchObject({ isReset: true, records: { booking: [{ id: booking.id }] } });
  });
}
