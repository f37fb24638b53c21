import { expect, test } from '@playwright/test';

import { calculatePaymentTaxes } from '../lib/domain/paymentTaxes';
import { selectBill } from '../store/billing';
import { selectInvoiceDraft } from '../store/invoices';
import { buildPayment, buildRecords } from '../test/factories';
import { buildRawUpdate } from '../test/changes';
import { createBilledAccount, issueInvoice } from './support/billing';

const LINE_ITEMS = [
  { unitPaise: 99_999_99 },
  { qty: 333.335, unitPaise: 777_77, gstRatePct: 5 },
  { qty: 3, unitPaise: 1_01, gstRatePct: 0.25 },
];

async function createAccount(overrides) {
  const account = await createBilledAccount({
    lineItems: LINE_ITEMS,
    booking: { discountPaise: 12_345_67 },
    ...overrides,
  });
  const pullRecords = async () => buildRecords((await account.owner.call('GET', '/sync')).records);
  return { ...account, pullRecords };
}

/** Records a payment, and compares the tax that the server stores with the app's calculation. */
async function expectSameTaxes({ owner, bookingId, pullRecords }, kind, amountPaise) {
  const payment = buildPayment({ bookingId, kind, amountPaise });
  const expected = calculatePaymentTaxes(selectBill(await pullRecords(), bookingId), payment);
  await owner.createRecords({ payment: [payment] });
  expect((await pullRecords()).get('payment', payment.id)).toMatchObject(expected);
}

for (const [description, overrides] of [
  ['within the state', {}],
  ['between states', { customer: { stateCode: '29' } }],
  ['without GST or a legal name', { venue: { chargesGst: false, legalName: '' } }],
]) {
  test(`the server issues the invoice that the app previews, ${description}`, async () => {
    const account = await createAccount(overrides);
    const records = await account.pullRecords();
    const expected = selectInvoiceDraft(records, selectBill(records, account.bookingId));

    expect(await issueInvoice(account)).toMatchObject(JSON.parse(JSON.stringify(expected)));
  });

  test(`the server and the app find the same tax in payments, ${description}`, async () => {
    const account = await createAccount(overrides);

    await expectSameTaxes(account, 'payment', 50_000_01);
    await issueInvoice(account);
    await account.owner.push([
      buildRawUpdate('venue', { id: account.venueId }, { chargesGst: false }),
    ]);
    await expectSameTaxes(account, 'deposit_applied', 7_777_77);
    await expectSameTaxes(account, 'refund', 33_333_33);
    await expectSameTaxes(account, 'refund', 90_000_00);
    await expectSameTaxes(account, 'refund', 1_00);
  });
}
