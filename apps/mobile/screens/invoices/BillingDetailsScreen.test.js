import { screen } from '@testing-library/react-native';

import { buildVenue } from '../../test/factories';
import { fill, press, renderApp } from '../../test/renderApp';

async function renderDetails(fields, role) {
  const venue = buildVenue({ invoiceFinancialYear: 2026, ...fields });
  const records = { venue: [venue, buildVenue({ name: 'Lawn', invoicePrefix: 'LAWN' })] };
  const { store } = await renderApp({
    route: 'BillingDetails',
    params: { venueId: venue.id },
    role,
    records,
  });
  return () => store.getState().records.get('venue', venue.id);
}

test('previews the next invoice number', async () => {
  await renderDetails();
  await fill('Invoice prefix', 'shub');
  await fill('Next number', '42');
  expect(screen.getByText('The next invoice will be SHUB/26-27/0042.')).toBeVisible();
});

test.each([
  ['Next number', '41', 'Enter 42 or more'],
  ['Invoice prefix', 'LAWN', 'Another venue has used this invoice prefix.'],
  [/^UPI ID/, 'no-bank', 'Enter an ID like name@bank'],
])('refuses %s %s', async (label, text, expectedError) => {
  await renderDetails({ nextInvoiceSeq: 42 });
  await fill(label, text);
  await press('Save');
  expect(screen.getByText(expectedError)).toBeVisible();
});

test("takes the venue's state from a new GSTIN", async () => {
  const getVenue = await renderDetails();
  await fill(/^GSTIN/, '29ZZZCZ9901Z1Z5');
  await press('Save');
  expect(getVenue()).toMatchObject({ gstin: '29ZZZCZ9901Z1Z5', stateCode: '29' });
});

test('lets an accountant edit only what is empty', async () => {
  await renderDetails({ legalName: 'Shubham LLP' }, 'accountant');
  expect(screen.getByLabelText('Legal name')).toBeDisabled();
  expect(screen.getByLabelText('Address')).toBeEnabled();
});

test('refuses a GSTIN of another state from an accountant', async () => {
  await renderDetails({}, 'accountant');
  await fill(/^GSTIN/, '29ZZZCZ9901Z1Z5');
  await press('Save');
  expect(screen.getByText(/not from the venue's state/)).toBeVisible();
});

test("saves an accountant's GSTIN of the venue's state", async () => {
  const getVenue = await renderDetails({}, 'accountant');
  await fill(/^GSTIN/, '27ZZZCZ9901Z1Z9');
  await press('Save');
  expect(getVenue()).toMatchObject({ gstin: '27ZZZCZ9901Z1Z9', stateCode: '27' });
});
