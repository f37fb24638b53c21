import { buildBooking, buildMember, buildSlot, buildVenue } from '../../test/factories';
import { buildRawUpdate } from '../../test/changes';
import { buildHall } from '../../test/hall';
import { ApiClient, createPhoneNumber, expect, test } from '../support/fixtures';

const LONG_NAME = 'Shri Venkateshwara Kalyana Mandapam and Convention Centre II';

async function createChain() {
  const hall = buildHall();
  const { records, venue } = hall;
  const lawn = buildVenue({ name: LONG_NAME, type: 'marriage_lawn', invoicePrefix: 'LAWN' });
  const lawnSlot = buildSlot({
    venueId: lawn.id,
    baseRatePaise: 12_34_56_789_00,
    muhuratRatePaise: 12_34_56_789_00,
    weekendRatePaise: 12_34_56_789_00,
  });
  const wedding = hall.buildBooking();
  const sangeet = buildBooking({
    parentBookingId: wedding.id,
    customerId: wedding.customerId,
    venueId: lawn.id,
    slotIds: [lawnSlot.id],
  });
  const owner = await ApiClient.createAccount({
    ...records,
    venue: [venue, lawn],
    slot: [...records.slot, lawnSlot],
    booking: [wedding, sangeet],
  });
  return { owner, venue, lawn };
}

test('team', async ({ app, capture }) => {
  const { owner, venue } = await createChain();
  await app.signIn(owner, 'Team');
  await capture('team-empty');
  await owner.addMember('manager');
  await owner.addMember('accountant', { name: 'Suresh Agarwal', venueIds: [venue.id] });
  const invitation = {
    role: 'staff',
    name: 'Ramesh Pawar',
    phone: createPhoneNumber(),
    venueIds: [venue.id],
  };
  await owner.createRecords({ member: [buildMember(invitation)] });
  await expect(app.getText('Ramesh Pawar')).toBeVisible();
  await capture('team');
  await app.press('Invite someone');
  await capture('team-invite');
  await app.press('Close');
  await app.press(/What each role can do/);
  await capture('team-permissions');
  await app.press('Close');
  await app.press(/Suresh Agarwal/);
  await capture('team-member');
  await app.goOffline();
  await app.press('Remove access');
  await capture('team-revoke-question');
  await app.press('Remove access');
  await expect(app.getText('No longer have access')).toBeVisible();
  await capture('team-pending');
});

test('venues', async ({ app, capture }) => {
  const { owner, venue } = await createChain();
  await app.signIn(owner, 'Venues');
  await capture('venues');
  await app.press(new RegExp(venue.name));
  await app.press(/Slots and rates/);
  await capture('venue-slots');
  await app.press(/Evening/);
  await capture('venue-slot-form');
  await app.pickDateTime('Starts', '19:00');
  await app.press('Save');
  await capture('venue-slot-hours-question');
  await app.open('VenueTaxRates', { venueId: venue.id });
  await capture('venue-tax-rates');
  await app.press(/^Food/);
  await capture('venue-tax-rate-form');
  await app.open('VenueDetails', { venueId: venue.id });
  await capture('venue-details');
  await app.fill('GSTIN', '29ZZZCZ9901Z1Z5');
  await app.press('Save');
  await capture('venue-gstin-question');
});

test('venue with a long name and large rates', async ({ app, capture }) => {
  const { owner, lawn } = await createChain();
  await app.signIn(owner, 'VenueSlots', { venueId: lawn.id });
  await capture('venue-slots-long');
  await owner.push([buildRawUpdate('venue', lawn, { archived: true })]);
  await app.open('VenueSettings', { venueId: lawn.id });
  await expect(app.getControl('Restore')).toBeVisible();
  await capture('venue-archived');
});

test('venue without slots', async ({ app, capture }) => {
  const venue = buildVenue();
  const owner = await ApiClient.createAccount({ venue: [venue] });
  await app.signIn(owner, 'VenueSlots', { venueId: venue.id });
  await capture('venue-slots-empty');
});

test('settings', async ({ app, capture }) => {
  const { owner } = await createChain();
  await app.signIn(owner, 'More');
  await capture('more');
  await app.press('Settings');
  await capture('settings');
  await app.press(/Signed-in phones/);
  await expect(app.getText('This phone')).toBeVisible();
  await capture('settings-devices');
  await app.press('Back');
  await app.goOffline();
  await app.press(/Signed-in phones/);
  await expect(app.getControl('Retry')).toBeVisible();
  await capture('settings-devices-offline');
});

test('account and data', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'AccountData');
  await expect(app.getControl('Export to Excel')).toBeVisible();
  await capture('account-data');
  await app.press('Delete account');
  await capture('account-delete');
});

test('staff member of two accounts', async ({ app, capture }) => {
  const phone = createPhoneNumber();
  const [first, second] = await Promise.all([createChain(), createChain()]);
  await first.owner.addMember('staff', { phone });
  await app.signIn(await second.owner.addMember('staff', { phone }), 'More');
  await expect(app.getControl('Switch account')).toBeVisible();
  await capture('more-staff');
  await app.press('Settings');
  await capture('settings-staff');
  await app.press(/Account and data/);
  await capture('account-leave');
});

test('not permitted', async ({ app, capture }) => {
  const { owner } = await createChain();
  await app.signIn(await owner.addMember('staff'), 'Team');
  await capture('not-permitted');
});
