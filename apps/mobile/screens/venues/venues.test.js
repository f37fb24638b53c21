import { screen } from '@testing-library/react-native';

import {
  buildBooking,
  buildMenuItem,
  buildPackage,
  buildSlot,
  buildVenue,
} from '../../test/factories';
import { buildHall } from '../../test/hall';
import { fill, pickDateTime, press, renderApp, selectOption } from '../../test/renderApp';

const KARNATAKA_GSTIN = '29ZZZCZ9901Z1Z5';

const hall = buildHall();
const venueId = hall.venue.id;
const lawn = buildVenue({ name: 'Garden Lawn', invoicePrefix: 'LAWN' });
const block = hall.buildBooking({ isBlock: true, customerId: null, status: 'confirmed' });

async function renderVenueRoute(route, extraRecords) {
  const records = { ...hall.records, venue: [hall.venue, lawn], ...extraRecords };
  const { store, services } = await renderApp({ route, params: { venueId }, records });
  return { services, getRecords: () => store.getState().records };
}

test('copies slots, the menu and packages to a new venue, without archived ones', async () => {
  const { getRecords } = await renderVenueRoute('AddVenue', {
    menuItem: [buildMenuItem({ venueId, name: 'Dal' }), buildMenuItem({ venueId, archived: true })],
    package: [buildPackage({ venueId, name: 'Gold' })],
  });
  await fill('Venue name', 'Rooftop');
  await fill('Guest capacity', '120');
  await selectOption('Copy slots, menu and packages from', hall.venue.name);

  await press('Next: time slots');
  await press('Next: set rates');
  await press('Finish');

  const [rooftop] = getRecords().listBy('venue', 'name', 'Rooftop');
  const listCopies = (entity) => getRecords().listBy(entity, 'venueId', rooftop.id);
  expect(listCopies('slot')).toMatchObject([{ start: '08:00' }, { label: 'Evening' }]);
  expect(listCopies('menuItem')).toMatchObject([{ name: 'Dal' }]);
  expect(listCopies('package')).toMatchObject([{ name: 'Gold' }]);
});

test('archives a venue after a confirmation', async () => {
  const { getRecords } = await renderVenueRoute('VenueSettings');

  await press('Archive this venue');
  await press('Archive');

  expect(getRecords().get('venue', venueId).archived).toBe(true);
});

test('refuses to archive a venue with an upcoming booking', async () => {
  const { services } = await renderVenueRoute('VenueSettings', { booking: [hall.buildBooking()] });

  await press('Archive this venue');

  expect(services.snackbar.show).toHaveBeenCalledWith(
    'Cannot be archived while it has 1 upcoming booking.',
  );
});

test('offers to archive a venue whose upcoming dates are only blocked', async () => {
  await renderVenueRoute('VenueSettings', { booking: [block] });

  await press('Archive this venue');

  expect(screen.getByText(`Archive ${hall.venue.name}?`)).toBeVisible();
});

test('saves the festival region', async () => {
  const { getRecords } = await renderVenueRoute('VenueSettings');

  await press(/Festivals shown/);
  await press('Kerala', 'radio');

  expect(getRecords().get('venue', venueId).festivalRegion).toBe('IN-KL');
});

test('saves changed venue details', async () => {
  const { getRecords } = await renderVenueRoute('VenueDetails');

  await fill('Guest capacity', '1,200');
  await press('Save');

  expect(getRecords().get('venue', venueId)).toMatchObject({ capacity: 1200, gstin: null });
});

test('renames the account with the venue that it is named after', async () => {
  const { getRecords } = await renderVenueRoute('VenueDetails', {
    venue: [{ ...hall.venue, name: 'Shubham Celebrations' }],
  });

  await fill('Venue name', 'Shubham Hall');
  await press('Save');

  expect(getRecords().list('account')).toMatchObject([{ name: 'Shubham Hall' }]);
});

test("keeps the account's name when a venue with another name is renamed", async () => {
  const { getRecords } = await renderVenueRoute('VenueDetails');

  await fill('Venue name', 'Shubham Hall');
  await press('Save');

  expect(getRecords().list('account')).toMatchObject([{ name: 'Shubham Celebrations' }]);
});

test("leaves the state editable while it differs from the GSTIN's", async () => {
  await renderVenueRoute('VenueDetails', { venue: [{ ...hall.venue, gstin: KARNATAKA_GSTIN }] });

  expect(screen.getByRole('button', { name: 'State, Maharashtra' })).toBeEnabled();
});

describe('a new GSTIN for one venue of a wedding', () => {
  const wedding = hall.buildBooking();
  const lawnSlot = buildSlot({ venueId: lawn.id });
  const sangeet = buildBooking({
    parentBookingId: wedding.id,
    customerId: wedding.customerId,
    venueId: lawn.id,
    slotIds: [lawnSlot.id],
  });

  async function saveNewGstin() {
    const context = await renderVenueRoute('VenueDetails', {
      slot: [...hall.records.slot, lawnSlot],
      booking: [wedding, sangeet],
    });
    await fill('GSTIN', KARNATAKA_GSTIN);
    await press('Save');
    return context;
  }

  test('names the wedding in a question', async () => {
    await saveNewGstin();

    expect(screen.getByText(/^1 wedding that is not billed.*Anil Kulkarni wedding/s)).toBeVisible();
  });

  test('is saved after a confirmation', async () => {
    const { getRecords } = await saveNewGstin();

    await press('Change GSTIN');

    expect(getRecords().get('venue', venueId).gstin).toBe(KARNATAKA_GSTIN);
  });

  test('is not saved when the owner declines', async () => {
    const { getRecords } = await saveNewGstin();

    await press('Cancel');

    expect(getRecords().get('venue', venueId).gstin).toBeNull();
  });
});

describe('new hours for a slot', () => {
  async function saveNewStart(bookings) {
    const context = await renderVenueRoute('VenueSlots', { booking: bookings });
    await press(/Evening/);
    await pickDateTime('Starts', '20:00');
    await press('Save');
    return context;
  }

  test('are saved at once when it has no upcoming booking', async () => {
    const { getRecords } = await saveNewStart([hall.buildBooking({ date: '2020-12-12' })]);

    expect(getRecords().get('slot', hall.evening.id).start).toBe('20:00');
  });

  test('raise a question that counts the upcoming bookings', async () => {
    await saveNewStart([hall.buildBooking(), hall.buildBooking({ date: '2040-12-13' })]);

    expect(screen.getByText(/^2 upcoming bookings will move to 8/)).toBeVisible();
  });

  test('are saved after a confirmation', async () => {
    const { getRecords } = await saveNewStart([hall.buildBooking()]);

    await press('Change hours');

    expect(getRecords().get('slot', hall.evening.id).start).toBe('20:00');
  });

  test('are not saved when the owner declines', async () => {
    const { getRecords } = await saveNewStart([hall.buildBooking()]);

    await press('Cancel');

    expect(getRecords().get('slot', hall.evening.id).start).toBe(hall.evening.start);
  });
});

test("saves a slot's muhurat rate", async () => {
  const { getRecords } = await renderVenueRoute('VenueSlots');
  await press(/Evening/);

  await fill('Muhurat rate', '150000');
  await press('Save');

  expect(getRecords().get('slot', hall.evening.id).muhuratRatePaise).toBe(15_000_000);
});

test('refuses a slot that overlaps another one after midnight', async () => {
  await renderVenueRoute('VenueSlots');
  await press(/Evening/);

  await pickDateTime('Ends', '09:00');
  await press('Save');

  expect(screen.getByText('Overlaps with Morning')).toBeOnTheScreen();
});

test('does not offer to archive a slot with an upcoming booking', async () => {
  await renderVenueRoute('VenueSlots', { booking: [hall.buildBooking()] });

  await press(/Evening/);

  expect(screen.getByText(/Cannot be archived/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Archive' })).toBeNull();
});

test('says that a block keeps a slot from being archived', async () => {
  await renderVenueRoute('VenueSlots', { booking: [block] });

  await press(/Evening/);

  expect(screen.getByText(/Unblock it in Calendar first/)).toBeVisible();
});

test('stores a changed GST rate for its kind of item only', async () => {
  const { getRecords } = await renderVenueRoute('VenueTaxRates');
  await press(/Food/);

  await fill('GST rate', '18');
  await press('Save');

  expect(getRecords().get('venue', venueId).taxDefaults).toEqual([
    { kind: 'food', gstRatePct: 18, hsnSac: '996334' },
  ]);
});
