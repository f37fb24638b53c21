import { getToday } from '../../lib/domain/dates';
import { buildPayment } from '../../test/factories';
import { expect, test } from '../support/fixtures';
import { createEmptyAccount } from '../support/venueAccounts';
import { createWeddingAccount } from '../support/wedding';

async function createDepositAccount() {
  const { owner, bookingId } = await createWeddingAccount();
  await owner.createRecords({
    payment: [buildPayment({ bookingId, kind: 'deposit', paidOn: getToday() })],
  });
  return { owner, bookingId };
}

test('close event', async ({ app, capture }) => {
  const { owner } = await createDepositAccount();
  await app.signIn(owner, 'UnbilledEvents');
  await expect(app.getControl(/Gill wedding/)).toBeVisible();
  await capture('closing-unbilled');
  await app.press(/Gill wedding/);
  await app.fill('Sangeet plates', '340');
  await capture('closing-plates');
  await app.press('Generator · ₹8,000');
  await app.getControl('Overtime').scrollIntoViewIfNeeded();
  await capture('closing-extras');
  await app.press('Apply to bill', 'radio');
  await app.fill('Amount to apply', '9440');
  await app.getText('Taxable value').scrollIntoViewIfNeeded();
  await capture('closing-deposit');
});

test('close event, for an accountant', async ({ app, capture }) => {
  const { owner, bookingId } = await createDepositAccount();
  await app.signIn(await owner.addMember('accountant'), 'CloseEvent', { bookingId });
  await expect(app.getText('Final bill')).toBeVisible();
  await capture('closing-accountant');
});

test('no events to bill', async ({ app, capture }) => {
  await app.signIn((await createEmptyAccount()).owner, 'UnbilledEvents');
  await expect(app.getText('Every event is billed')).toBeVisible();
  await capture('closing-unbilled-empty');
});
