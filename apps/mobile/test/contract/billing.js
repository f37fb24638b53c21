import { randomUUID } from 'node:crypto';
import { buildDelete } from '../../lib/sync/changes';
import { buildPaymentCreate } from '../changes';
import { createScene } from './createScene';

export function describeBilling(backend) {
  let booking, owner, addRole;
  beforeEach(async () => {
    ({ booking, owner, addRole } = await createScene(backend));
  });
  const issueInvoice = (overrides, user = owner) =>
    user.api.invoices.issueInvoice({ id: randomUUID(), bookingId: booking.id, ...overrides });

  it('issues the first invoice with CGST and SGST', async () => {
    expect(await issueInvoice()).toMatchObject({
      number: expect.stringMatching(/^HALL\/\d\d-\d\d\/0001$/),
      cgst: 9_000_00,
      sgst: 9_000_00,
      grandTotal: 118_000_00,
    });
  });

  it('charges IGST for a place of supply in another state', async () => {
    expect(await issueInvoice({ placeOfSupply: '29' })).toMatchObject({ cgst: 0, igst: 18_000_00 });
  });

  it('returns the same invoice for a repeated id', async () => {
    const { id, number } = await issueInvoice();

    expect(await issueInvoice({ id })).toMatchObject({ id, number });
  });

  it('refuses a second invoice and names the first', async () => {
    const { id } = await issueInvoice();

    await expect(issueInvoice()).rejects.toMatchObject({
      status: 409,
      code: 'invoice_exists',
      conflictingId: id,
    });
  });

  it('refuses a total that the user has not seen', async () => {
    await expect(issueInvoice({ expectedGrandTotal: 100 })).rejects.toMatchObject({
      status: 409,
      code: 'total_changed',
    });
  });

  it('never reuses the number of a void invoice', async () => {
    await owner.api.invoices.voidInvoice((await issueInvoice()).id, 'Wrong name');

    expect((await issueInvoice()).number).toMatch(/\/0002$/);
  });

  it('refuses an invoice from the front desk', async () => {
    await expect(issueInvoice({}, await addRole('frontdesk'))).rejects.toMatchObject({
      status: 403,
      code: 'forbidden',
    });
  });

  it('numbers a receipt and states the tax that it includes', async () => {
    await owner.save([buildPaymentCreate(booking, { amountPaise: 59_000_00 })]);

    expect(await owner.list('payment')).toMatchObject([
      { receiptNo: 'HALL/R2627/0001', taxes: [{ gstRatePct: 18, taxablePaise: 50_000_00 }] },
    ]);
  });

  it('refuses to delete a booking that has a payment', async () => {
    await owner.save([buildPaymentCreate(booking)]);

    expect((await owner.push([buildDelete('booking', booking.id)])).error).toMatchObject({
      status: 409,
      code: 'record_in_use',
    });
  });

  it('restores a deleted booking as cancelled when a payment arrives', async () => {
    await owner.save([buildDelete('booking', booking.id)]);

    await owner.save([buildPaymentCreate(booking)]);

    expect(await owner.list('booking')).toMatchObject([{ status: 'cancelled' }]);
  });
}
