import { fireEvent, screen } from '@testing-library/react-native';

import {
  fill,
  flushUpdates,
  pickDateTime,
  press,
  renderApp,
  selectOption,
} from '../../test/renderApp';

async function signInAsNewUser() {
  const context = await renderApp({ isSignedIn: false });
  await fill('Mobile number', '9000000099');
  await press('Send code');
  await fill('6-digit code', context.server.getLastCode());
  return context;
}

async function fillDetailsStep() {
  await fill('Venue name', 'Lotus Hall');
  await fill('Guest capacity', '500');
  await selectOption('State', 'Maharashtra');
}

async function completeDetailsStep() {
  await fillDetailsStep();
  await press('Next: time slots');
}

test('creates the venue and its slots with their rates', async () => {
  const { store } = await signInAsNewUser();
  await completeDetailsStep();
  await press('Next: set rates');
  await fill('Morning rate', '75000');
  await fill('Evening rate', '₹1,00,000/-');

  await press('Finish');

  await screen.findByRole('tab', { name: 'More' });
  const { records } = store.getState();
  expect(records.list('venue')).toMatchObject([
    { name: 'Lotus Hall', capacity: 500, stateCode: '27' },
  ]);
  expect(records.list('slot')).toMatchObject([
    { label: 'Morning', start: '07:00', end: '15:00', baseRatePaise: 7_500_000 },
    { label: 'Evening', start: '18:00', end: '01:00', baseRatePaise: 10_000_000 },
  ]);
});

test('advances one step on a double tap', async () => {
  await signInAsNewUser();
  await fillDetailsStep();

  for (const timestamp of [5000, 5150]) {
    const nativeEvent = { timestamp, pageX: 200, pageY: 780 };
    fireEvent.press(screen.getByRole('button', { name: /^Next: / }), { nativeEvent });
    await flushUpdates();
  }

  expect(screen.getByRole('button', { name: 'Next: set rates' })).toBeOnTheScreen();
});

test('stays on the first step while required fields are empty', async () => {
  await signInAsNewUser();

  await press('Next: time slots');

  expect(screen.getAllByText('Fill this in')).toHaveLength(3);
});

test('takes the state from a GSTIN', async () => {
  await signInAsNewUser();

  await fill('GSTIN', ' 29zzzcz9901z1z9');

  expect(screen.getByRole('button', { name: 'State, Karnataka' })).toBeOnTheScreen();
});

test('names the slot that a changed time overlaps', async () => {
  await signInAsNewUser();
  await completeDetailsStep();

  await pickDateTime('Ends', '08:00');

  expect(screen.getByText('Overlaps with Morning')).toBeOnTheScreen();
});

test('clears an overlap error when the other slot is removed', async () => {
  await signInAsNewUser();
  await completeDetailsStep();
  await pickDateTime('Ends', '08:00');

  await press('Remove Morning');

  expect(screen.queryByText('Overlaps with Morning')).toBeNull();
});

test('keeps the entered details after going back a step', async () => {
  await signInAsNewUser();
  await completeDetailsStep();

  await press('Back');

  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Lotus Hall');
});
