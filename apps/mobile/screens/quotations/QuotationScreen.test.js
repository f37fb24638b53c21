import { screen } from '@testing-library/react-native';

import { buildEnquiry, buildPackage, buildQuotation, buildVenue } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { fill, press, renderApp } from '../../test/renderApp';

const hall = buildHall();
const enquiry = buildEnquiry({ venueId: hall.venue.id, customerId: hall.customer.id });

function renderQuotation(overrides, records) {
  return renderApp({
    now: '2026-12-01T06:00:00Z',
    route: 'Quotation',
    params: { enquiryId: enquiry.id },
    records: {
      ...hall.records,
      enquiry: [enquiry],
      quotation: [buildQuotation({ enquiryId: enquiry.id, ...overrides })],
      ...records,
    },
  });
}

const getQuotation = (store) => store.getState().records.list('quotation')[0];

test('renews an expired quotation for two weeks when it is shared again', async () => {
  const { store } = await renderQuotation({ validUntil: '2026-11-30' });

  await press('Share PDF');

  expect(getQuotation(store).validUntil).toBe('2026-12-15');
});

test('keeps validUntil on its last day', async () => {
  const { store } = await renderQuotation({ validUntil: '2026-12-01' });

  await press('Save');

  expect(getQuotation(store).validUntil).toBe('2026-12-01');
});

test("drops the package of the enquiry's previous venue", async () => {
  const previousVenue = buildVenue({ name: 'Garden Lawn', invoicePrefix: 'LAWN' });
  const previousPackage = buildPackage({ venueId: previousVenue.id });
  const { store } = await renderQuotation(
    { packageId: previousPackage.id },
    { venue: [hall.venue, previousVenue], package: [previousPackage] },
  );

  await press('Save');

  expect(getQuotation(store).packageId).toBeNull();
});

test('refuses a discount above the items', async () => {
  await renderQuotation();

  await fill('Discount before GST', '100001');
  await press('Save');

  expect(screen.getByText('The discount is more than the items')).toBeOnTheScreen();
});
