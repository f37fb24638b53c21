import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { AppError } from '../../lib/api/errors';
import { allowBlank, amountSchema, gstinSchema, phoneSchema } from '../../lib/i18n/validation';
import { buildVenue } from '../../test/factories';
import { fill, flushUpdates, press, renderApp } from '../../test/renderApp';
import { AmountField, FormSheet, GstinField, NumberField, PhoneField, useAppForm } from './index';

const schema = z.object({
  phone: allowBlank(phoneSchema),
  gstin: allowBlank(gstinSchema),
  amountPaise: amountSchema.nullable(),
  qty: z.number().nullable(),
});

function ExampleForm(sheetProps) {
  const form = useAppForm({
    schema,
    defaultValues: { phone: '', gstin: '', amountPaise: null, qty: null },
  });
  return (
    <FormSheet form={form} title="Example" {...sheetProps}>
      <PhoneField control={form.control} name="phone" />
      <GstinField control={form.control} name="gstin" />
      <AmountField control={form.control} name="amountPaise" label="Amount" />
      <NumberField control={form.control} name="qty" label="Quantity" decimals={3} />
    </FormSheet>
  );
}

async function renderForm() {
  const callbacks = { onSave: jest.fn(async () => {}), onClose: jest.fn() };
  const { services } = await renderApp({
    isSignedIn: false,
    children: <ExampleForm {...callbacks} />,
  });
  return { ...callbacks, services };
}

test.each([
  ['Mobile number', '+91 90000-00001', { phone: '9000000001' }],
  ['Mobile number', '090000 00001', { phone: '9000000001' }],
  ['GSTIN', 'GSTIN: 27zzzcz9901z1z9', { gstin: '27ZZZCZ9901Z1Z9' }],
  ['Amount', '₹1,00,000/-', { amountPaise: 10_000_000 }],
  ['Amount', 'Rs. 9562.5', { amountPaise: 956_250 }],
  ['Quantity', '.125', { qty: 0.125 }],
])('understands %s pasted as %s', async (label, text, expectedValues) => {
  const { onSave } = await renderForm();

  await fill(label, text);
  await press('Save');

  expect(onSave).toHaveBeenCalledWith(expect.objectContaining(expectedValues));
});

test('groups the digits of an amount and keeps a typed decimal point', async () => {
  await renderForm();

  await fill('Amount', '1234567.');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12,34,567.');
});

test('states the limit of an amount in rupees', async () => {
  await renderForm();

  await fill('Amount', '1000000001');
  await press('Save');

  expect(screen.getByText('Enter ₹1,00,00,00,000 or less')).toBeOnTheScreen();
});

test('warns about a GSTIN with a wrong check character', async () => {
  await renderForm();

  await fill('GSTIN', '27ZZZCZ9901Z1Z8');

  expect(screen.getByText(/This looks mistyped/)).toBeOnTheScreen();
});

test('saves once on taps during and just after a save', async () => {
  const { onSave, services } = await renderForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(onSave).toHaveBeenCalledTimes(1);
  expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test('shows a failed save and stays open', async () => {
  const { onClose, onSave, services } = await renderForm();
  onSave.mockRejectedValue(new AppError('storage_full', 'disk is full'));

  await press('Save');

  expect(services.snackbar.show).toHaveBeenCalledWith(expect.stringContaining('storage is full'));
  expect(onClose).not.toHaveBeenCalled();
});

test('keeps a sheet with edits open when the user declines to discard them', async () => {
  const { onClose } = await renderForm();
  await fill('Amount', '500');

  await press('Close');
  await press('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});

test('leaves a screen with edits once the user agrees to discard them', async () => {
  const venue = buildVenue();
  await renderApp({
    route: 'VenueDetails',
    params: { venueId: venue.id },
    records: { venue: [venue] },
  });
  await fill('Venue name', 'Lotus');

  await press('Close');
  await press('Discard');

  expect(screen.queryByLabelText('Venue name')).toBeNull();
});

test('closes the keyboard so that a failure can be read', async () => {
  const { onSave } = await renderForm();
  onSave.mockRejectedValue(new AppError('offline', 'no connection'));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await press('Save');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('closes the keyboard so that the notice of an invalid form can be read', async () => {
  await renderForm();
  await fill('Mobile number', '123');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await press('Save');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
