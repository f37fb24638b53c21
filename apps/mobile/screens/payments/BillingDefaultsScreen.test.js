import { screen } from '@testing-library/react-native';

import { buildVenue } from '../../test/factories';
import { fill, press, renderApp } from '../../test/renderApp';

async function renderDefaults(fields) {
  const venue = buildVenue(fields);
  const { store } = await renderApp({
    route: 'BillingDefaults',
    params: { venueId: venue.id },
    records: { venue: [venue] },
  });
  return () => store.getState().records.get('venue', venue.id);
}

test("saves a venue's default plan", async () => {
  const getVenue = await renderDefaults();
  await press('50% · 50%');
  await press('Save');
  expect(getVenue().instalmentPlan).toEqual([{ percent: 50 }, { percent: 50, daysBeforeEvent: 0 }]);
});

test('refuses a default plan that does not add up to 100%', async () => {
  await renderDefaults();
  await press('50% · 50%');
  await fill('Share', '40');
  await press('Save');
  expect(screen.getByText('The shares must add up to 100%')).toBeVisible();
});

test('saves an added extra', async () => {
  const getVenue = await renderDefaults();
  await press('Add extra');
  await fill('Description', 'Generator');
  await fill('Price before GST', '8000');
  await press('Save');
  expect(getVenue().extraPresets).toEqual([{ description: 'Generator', unitPaise: 8_000_00 }]);
});

test('saves the removal of an extra', async () => {
  const getVenue = await renderDefaults({
    extraPresets: [{ description: 'Generator', unitPaise: 8_000_00 }],
  });
  await press('Remove extra 1');
  await press('Save');
  expect(getVenue().extraPresets).toEqual([]);
});
