import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { fill, flushUpdates, press, renderApp } from '../../test/renderApp';

function renderInvoice({ role, ...overrides } = {}) {
  const { recordsByEntity, booking } = buildBilledBooking(overrides);
  return renderApp({
    route: 'Invoice',
    params: { bookingId: booking.id },
    role,
    records: recordsByEntity,
  });
}

const findIssueButton = () =>
  screen.findByRole('button', { name: 'Issue invoice', disabled: false }, { timeout: 10_000 });

async function pressIssue() {
  await findIssueButton();
  await press('Issue invoice');
}

test('issues although details are missing', async () => {
  await renderInvoice();
  expect(screen.getByRole('button', { name: 'Your GSTIN' })).toBeVisible();
  await pressIssue();
  expect(await screen.findByText('HALL/26-27/0001')).toBeVisible();
});

test('explains offline that issuing needs a connection', async () => {
  const { services, server } = await renderInvoice();
  await act(async () => services.network.setOnline(false));
  await pressIssue();
  expect(services.snackbar.show).toHaveBeenCalledWith(
    expect.stringContaining('Connect to the internet'),
  );
  expect(server.listRecords('invoice')).toEqual([]);
});

test('issues with the chosen place of supply', async () => {
  const { server } = await renderInvoice({ customer: { stateCode: '29' } });
  await press('Maharashtra', 'radio');
  await pressIssue();
  await screen.findByText('HALL/26-27/0001');
  expect(server.listRecords('invoice')).toMatchObject([{ placeOfSupply: '27', cgst: 9_000_00 }]);
});

test('does not issue a total that the user has not seen', async () => {
  const { server, services } = await renderInvoice();
  const [lineItem] = server.listRecords('lineItem');
  const issueButton = await findIssueButton();
  server.putRecords({ lineItem: [{ ...lineItem, qty: 2 }] });
  fireEvent.press(issueButton);
  await flushUpdates();
  expect(services.snackbar.show).toHaveBeenCalledWith(
    'The total has changed. Check it before issuing.',
  );
});

test("puts the customer's corrected address on the invoice", async () => {
  const { server } = await renderInvoice({ role: 'accountant' });
  await press("Customer's address");
  await fill('Address', 'Kothrud, Pune');
  await press('Save');
  await pressIssue();
  await screen.findByText('HALL/26-27/0001');
  expect(server.listRecords('invoice')[0].recipient.address).toBe('Kothrud, Pune');
});

test('reissues a void invoice under the next number', async () => {
  await renderInvoice();
  await pressIssue();
  await screen.findByText('HALL/26-27/0001');
  await press('More actions');
  await press('Void invoice');
  await fill('Reason', 'Wrong name');
  await press('Void invoice');
  await press('Reissue');
  await pressIssue();
  expect(await screen.findByText('HALL/26-27/0002')).toBeVisible();
});

test('does not offer to void an invoice that has a credit note', async () => {
  await renderInvoice({ invoice: true, creditNotes: [{}] });
  await press('More actions');
  expect(screen.queryByRole('button', { name: 'Void invoice' })).toBeNull();
});

test('offers no credit note for an invoice that is credited in full', async () => {
  await renderInvoice({ invoice: true, creditNotes: [{ amountPaise: 118_000_00 }] });
  await press('More actions');
  expect(screen.queryByRole('button', { name: 'Issue credit note' })).toBeNull();
});

test('asks for an item when there is nothing to invoice', async () => {
  await renderInvoice({ lineItems: [] });
  expect(screen.getByText('Nothing to invoice')).toBeVisible();
});

describe('an imported booking', () => {
  const IMPORTED = { lineItems: [], booking: { openingTotalPaise: 100_000_00 } };

  test('is invoiced at its imported total once that is an item', async () => {
    const { server } = await renderInvoice(IMPORTED);
    await press('Turn into an item');
    await pressIssue();
    await screen.findByText('HALL/26-27/0001');
    expect(server.listRecords('invoice')).toMatchObject([{ grandTotal: 100_000_00 }]);
    expect(server.listRecords('booking')).toMatchObject([{ openingTotalPaise: 0 }]);
  });

  test('tells an accountant who can turn its total into an item', async () => {
    await renderInvoice({ ...IMPORTED, role: 'accountant' });
    expect(screen.getByText(/The owner or a manager can/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Turn into an item' })).toBeNull();
  });
});
