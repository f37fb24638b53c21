import { screen } from '@testing-library/react-native';

import { buildMenuItem, buildPackage, buildVenue } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { fill, pickDateTime, press, renderApp, selectOption } from '../../test/renderApp';

const hall = buildHall();
const venueId = hall.venue.id;
const lawn = buildVenue({ name: 'Garden Lawn', invoicePrefix: 'LAWN' });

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

test('stores a changed GST rate for its kind of item only', async () => {
  const { getRecords } = await renderVenueRoute('VenueTaxRates');
  await press(/Food/);

  await fill('GST rate', '18');
  await press('Save');

  expect(getRecords().get('venue', venueId).taxDefaults).toEqual([
    { kind: 'food', gstRatePct: 18, hsnSac: '996334' },
  ]);
});
