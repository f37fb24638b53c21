import { screen } from '@testing-library/react-native';

import { buildMember, buildVenue } from '../../test/factories';
import { fill, press, renderApp } from '../../test/renderApp';

const venue = buildVenue();
const meera = buildMember({ phone: '9000000007', venueIds: [venue.id] });
const records = { venue: [venue], member: [meera] };

const findRecord = (store, entity, field, value) =>
  store.getState().records.listBy(entity, field, value)[0];

async function inviteRavi(phone) {
  await fill('Name', 'Ravi');
  await fill('Mobile number', phone);
  await press('Accountant', 'radio');
  await press('Add to team');
}

test('invites a person with a role to the only venue', async () => {
  const { store } = await renderApp({ route: 'MemberForm', records });

  await inviteRavi('+91 90000-00008');

  expect(findRecord(store, 'member', 'name', 'Ravi')).toMatchObject({
    phone: '9000000008',
    email: null,
    role: 'accountant',
    venueIds: [venue.id],
  });
});

test('sends the invitation to the invited number on WhatsApp', async () => {
  const { services } = await renderApp({ route: 'MemberForm', records });
  await inviteRavi('9000000008');

  await press('Tell them on WhatsApp');

  expect(services.sharing.sendWhatsAppText).toHaveBeenCalledWith({
    phone: '9000000008',
    text: expect.stringContaining('invited to Shubham Celebrations on Toran as Accountant'),
  });
});

test('refuses a number that is already on the team', async () => {
  await renderApp({ route: 'MemberForm', records });

  await inviteRavi(meera.phone);

  expect(screen.getByText('This person is already on the team')).toBeOnTheScreen();
});

test("changes a member's role", async () => {
  const { store } = await renderApp({
    route: 'MemberForm',
    params: { memberId: meera.id },
    records,
  });

  await press('Staff', 'radio');
  await press('Save');

  expect(findRecord(store, 'member', 'id', meera.id).role).toBe('staff');
});

test('revokes a member after a confirmation', async () => {
  const { store } = await renderApp({
    route: 'MemberForm',
    params: { memberId: meera.id },
    records,
  });

  await press('Remove access');
  await press('Remove access');

  expect(findRecord(store, 'member', 'id', meera.id).active).toBe(false);
});

test('restores a revoked member with the role that was just chosen', async () => {
  const { store } = await renderApp({
    route: 'MemberForm',
    params: { memberId: meera.id },
    records: { ...records, member: [{ ...meera, active: false }] },
  });

  await press('Staff', 'radio');
  await press('Give access again');

  expect(findRecord(store, 'member', 'id', meera.id)).toMatchObject({
    active: true,
    role: 'staff',
  });
});

test("leaves an archived venue out of a member's row", async () => {
  const lawn = buildVenue({ name: 'Rose Lawn', invoicePrefix: 'LAWN', archived: true });
  const member = { ...meera, venueIds: [venue.id, lawn.id] };

  await renderApp({ route: 'Team', records: { venue: [venue, lawn], member: [member] } });

  expect(screen.getByText(`Manager · ${venue.name}`)).toBeOnTheScreen();
});

test('saves a permission that was switched on for a role', async () => {
  const { store } = await renderApp({ route: 'RolePermissions', records });

  await press('Staff', 'radio');
  await press('Handle enquiries', 'switch');
  await press('Save');

  expect(findRecord(store, 'rolePermission', 'role', 'staff').flags).toEqual(['enquiry.write']);
});

test('locks a permission on while another one implies it', async () => {
  await renderApp({ route: 'RolePermissions', records });

  await press('Staff', 'radio');
  await press('Record payments', 'switch');

  expect(
    screen.getByRole('switch', { name: 'See payments and dues', checked: true }),
  ).toBeDisabled();
});

test("resets a role's permissions", async () => {
  await renderApp({ route: 'RolePermissions', records });
  await press('Delete records', 'switch');

  await press('Reset this role');

  expect(screen.getByRole('switch', { name: 'Delete records' })).toBeChecked();
});
