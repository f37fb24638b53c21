import { buildMember, buildVenue } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { ApiClient, createPhone, expect, test } from '../support/fixtures';

const LONG_NAME = 'Shri Venkateshwara Kalyana Mandapam and Convention Centre II';

async function createChain() {
  const { records, venue } = buildHall();
  const lawn = buildVenue({ name: LONG_NAME, type: 'marriage_lawn', invoicePrefix: 'LAWN' });
  const owner = await ApiClient.createAccount({ ...records, venue: [venue, lawn] });
  return { owner, venue };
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
    phone: createPhone(),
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
  await app.open('VenueTaxRates', { venueId: venue.id });
  await capture('venue-tax-rates');
  await app.open('VenueDetails', { venueId: venue.id });
  await capture('venue-details');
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
});

test('not permitted', async ({ app, capture }) => {
  const { owner } = await createChain();
  await app.signIn(await owner.addMember('staff'), 'Team');
  await capture('not-permitted');
});
