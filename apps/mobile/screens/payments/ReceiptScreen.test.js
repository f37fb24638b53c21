import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { buildPaymentCreate } from '../../test/changes';
import { fill, press, renderApp } from '../../test/renderApp';

function renderReceipt(paymentFields) {
  const { recordsByEntity, payment } = buildBilledBooking({
    venue: { upiId: 'shubham@bank' },
    payments: [{ ...paymentFields }],
  });
  return renderApp({
    route: 'Receipt',
    params: { paymentId: payment.id },
    records: recordsByEntity,
  });
}

test("sends a summary to the customer's chat", async () => {
  const { services } = await renderReceipt();
  await press('Send text');
  expect(services.sharing.sendWhatsAppText).toHaveBeenCalledWith({
    phone: '9000000101',
    text: [
      'Dear Anil Kulkarni,',
      'We have received ₹50,000 on 1 Dec 2026. Thank you.\nNo. HALL/R2627/0001\nWedding · 12 Dec 2026',
      'Total: ₹1,18,000\nPaid: ₹50,000\nBalance: ₹68,000\nPay by UPI: shubham@bank',
      'Shubham Hall',
    ].join('\n\n'),
  });
});

test('opens the share sheet with the text when WhatsApp is missing', async () => {
  const { services } = await renderReceipt();
  services.sharing.sendWhatsAppText.mockResolvedValue(false);
  await press('Send text');
  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('₹50,000'));
});

test('renders the PDF on the phone when the stored one cannot be reached', async () => {
  const { services } = await renderReceipt({ hasPdf: true });
  await act(async () => services.network.setOnline(false));
  await press('Share PDF');
  expect(services.printing.createPdf).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Receipt-HALL-R2627-0001.pdf' }),
  );
});

test('keeps a voided payment and restores the balance', async () => {
  await renderReceipt();
  await press('More actions');
  await press('Void payment');
  await fill('Reason', 'Cheque bounced');
  await press('Void payment');
  expect(screen.getByText('Cheque bounced')).toBeVisible();
  expect(screen.getByLabelText('₹0 of ₹1,18,000 paid')).toBeVisible();
});

test('uploads an old receipt that the server lacks when it is shared', async () => {
  const { server } = await renderReceipt({ hasPdf: false, createdAt: '2026-10-01T06:00:00Z' });
  const handleUpload = jest.fn(() => ({ status: 204 }));
  server.setRoute('PUT /documents/:id', handleUpload);
  await press('Share PDF');
  await waitFor(() => expect(handleUpload).toHaveBeenCalledTimes(1));
});

test('offers no receipt for an imported advance', async () => {
  await renderReceipt({ isOpening: true, mode: 'cash', receiptNo: '' });
  expect(screen.getByText('Imported')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
});

test('offers no receipt for a payment that the server refused', async () => {
  const { recordsByEntity, booking } = buildBilledBooking();
  const change = buildPaymentCreate(booking, { amountPaise: 0 });
  const { actions } = await renderApp({
    route: 'Receipt',
    params: { paymentId: change.id },
    records: recordsByEntity,
  });

  await act(async () => {
    await actions.saveMutation([change]);
    await actions.syncNow();
  });

  expect(screen.getByText('Not accepted')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
});
