import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

const FIRST_TAP = { timestamp: 5000, pageX: 200, pageY: 780 };

function tapControl(name, nativeEvent) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

function renderControls() {
  const onSave = jest.fn();
  render(
    <>
      <Touchable aria-label="Open" />
      <Touchable aria-label="Save" onPress={onSave} />
    </>,
  );
  return onSave;
}

test('ignores the end of a double tap that began on another control', () => {
  const onSave = renderControls();
  tapControl('Open', FIRST_TAP);

  tapControl('Save', { timestamp: 5150, pageX: 204, pageY: 777 });

  expect(onSave).not.toHaveBeenCalled();
});

test.each([
  ['later', { ...FIRST_TAP, timestamp: 5400 }],
  ['elsewhere', { ...FIRST_TAP, timestamp: 5150, pageX: 260 }],
])('accepts a second tap that comes %s', (_description, secondTap) => {
  const onSave = renderControls();
  tapControl('Open', FIRST_TAP);

  tapControl('Save', secondTap);

  expect(onSave).toHaveBeenCalledTimes(1);
});

test('accepts quick taps on one control', () => {
  const onSave = renderControls();

  tapControl('Save', { ...FIRST_TAP, timestamp: 9000 });
  tapControl('Save', { ...FIRST_TAP, timestamp: 9150 });

  expect(onSave).toHaveBeenCalledTimes(2);
});
