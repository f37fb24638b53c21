import { createWeddingAccount, readDocumentText } from './support/billing';
import { expect, test } from './support/fixtures';

test('bills a wedding of four functions at ₹23,87,919 and returns its deposit', async ({ app }) => {
  const { owner, bookingId } = await createWeddingAccount();
  await app.signIn(owner, 'BookingDetail', { bookingId });
  await app.press('Security deposit');
  await app.fill('Amount', '50000');
  await app.press('Save');
  await expect(app.getText('Deposit taken')).toBeVisible();

  await app.open('Home');
  await app.press(/1 finished event to bill/);
  await app.press(/Gill wedding/);
  await app.fill('Mehndi plates', '130');
  await app.fill('Sangeet plates', '340');
  await app.fill('Wedding plates', '410');
  await app.fill('Reception plates', '685');
  await app.press('Generator · ₹8,000');
  await app.press('Overtime');
  await app.fill('Price before GST', '15000');
  await app.press('Add');
  await app.press('Return', 'radio');
  await expect(app.getText('₹23,87,919.00')).toBeVisible();
  await app.press('Save and review invoice');
  await app.press('Issue invoice');
  await app.press('Share PDF');

  const actualText = readDocumentText((await app.takeExternalAction()).html);
  expect(actualText).toContain('Taxable value ₹22,00,000.00');
  expect(actualText).toContain('Total ₹23,87,919.00 Paid ₹0.00 Balance ₹23,87,919.00');
  expect(await owner.listRecords('invoice')).toMatchObject([
    { taxableTotal: 2_200_000_00, grandTotal: 2_387_919_00 },
  ]);
  expect(await owner.listRecords('payment')).toContainEqual(
    expect.objectContaining({ kind: 'deposit_refund', amountPaise: 50_000_00 }),
  );
});
