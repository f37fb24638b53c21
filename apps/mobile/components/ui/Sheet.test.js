import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { buildHall } from '../../test/hall';
import { fill, press, renderApp } from '../../test/renderApp';

const SHEET_INPUT_LABEL = 'Room numbers';

const renderRoomList = () => renderApp({ route: 'RoomInventory', records: buildHall().records });

async function openSheet() {
  await renderRoomList();
  await press('Add rooms');
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen behind it from a screen reader', async () => {
  await openSheet();

  expect(screen.queryByRole('heading', { name: 'Room list' })).toBeNull();
});

test('returns the screen to a screen reader when it closes', async () => {
  await openSheet();

  await press('Close');

  expect(screen.getByRole('heading', { name: 'Room list' })).toBeOnTheScreen();
});

test('is hidden from a screen reader while a dialog is in front', async () => {
  await openSheet();
  await fill(SHEET_INPUT_LABEL, '301');

  await press('Close');

  expect(screen.queryByLabelText(SHEET_INPUT_LABEL)).toBeNull();
});

test("closes on VoiceOver's escape gesture", async () => {
  await openSheet();

  await act(async () => fireEvent(screen.getByLabelText(SHEET_INPUT_LABEL), 'accessibilityEscape'));

  expect(screen.queryByLabelText(SHEET_INPUT_LABEL)).toBeNull();
});

test('closes on the back button and keeps its screen', async () => {
  await renderRoomList();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await press('Add rooms');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.getByRole('heading', { name: 'Room list' })).toBeOnTheScreen();
});

test('closes the keyboard of the screen behind it', async () => {
  await renderRoomList();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await press('Add rooms');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
