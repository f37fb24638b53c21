import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { press, renderApp } from '../../test/renderApp';

/** Opens an invoice of ₹1,18,000 whose one item now costs `unitPaise`. */
function renderRepricedInvoice(unitPaise, creditNotes) {
  const { recordsByEntity, booking } = buildBilledBooking({ invoice: true, creditNotes });
  return renderApp({
    route: 'Invoice',
    params: { bookingId: booking.id },
    records: { ...recordsByEntity, lineItem: [{ ...recordsByEntity.lineItem[0], unitPaise }] },
  });
}

test('starts a credit note with the amount by which the items fell', async () => {
  await renderRepricedInvoice(90_000_00);
  await press('Issue credit note');
  expect(screen.getByLabelText('Amount with GST')).toHaveDisplayValue('11,800');
});

test('offers no credit note when the items rose', async () => {
  await renderRepricedInvoice(110_000_00);
  expect(screen.getByRole('button', { name: 'Void and reissue' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Issue credit note' })).toBeNull();
});

test('says why an invoice with a credit note is not reissued', async () => {
  await renderRepricedInvoice(110_000_00, [{}]);
  expect(screen.getByText(/has a credit note, so it cannot be voided/)).toBeVisible();
});
