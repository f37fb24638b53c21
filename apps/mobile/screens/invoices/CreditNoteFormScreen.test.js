import { screen } from '@testing-library/react-native';

import { buildBilledBooking } from '../../test/bills';
import { fill, press, renderApp } from '../../test/renderApp';

function renderForm(overrides) {
  const { recordsByEntity, invoice } = buildBilledBooking({ invoice: true, ...overrides });
  return renderApp({
    route: 'CreditNoteForm',
    params: { invoiceId: invoice.id },
    records: recordsByEntity,
  });
}

test('refuses more than earlier credit notes have left', async () => {
  await renderForm({ creditNotes: [{ amountPaise: 18_000_00 }] });
  await fill('Amount with GST', '100001');
  await press('Issue credit note');
  expect(screen.getByText(/₹1,00,000/)).toBeVisible();
});

test('has no form for a void invoice', async () => {
  await renderForm({ invoice: { status: 'void', voidReason: 'Wrong name' } });
  expect(screen.getByText('This invoice is void')).toBeVisible();
});
