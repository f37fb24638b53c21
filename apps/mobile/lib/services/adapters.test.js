import NativeDateTimePicker from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { AccessibilityInfo, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Snackbar } from 'react-native-snackbar';

import '../i18n';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { createNetwork } from './network';
import { parseServerUrl } from './serverUrl';
import { snackbar } from './snackbar';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));

describe('the server address', () => {
  test.each([undefined, '', 'http://toran.example', 'https://', 'toran.example'])(
    'refuses %s',
    (url) => {
      expect(() => parseServerUrl(url)).toThrow('must be an https:// address');
    },
  );

  test('loses its trailing slash', () => {
    expect(parseServerUrl('https://toran.example/api/')).toBe('https://toran.example/api');
  });
});

describe('the network status', () => {
  test("probes the app's own server", () => {
    createNetwork('https://toran.example');

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://toran.example/health' }),
    );
  });

  test.each([
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as %s', (state, expectedIsOnline) => {
    const listener = jest.fn();
    createNetwork('https://toran.example').subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});

test.each([
  ['date', '2026-12-01', new Date(2026, 11, 12, 0, 30), '2026-12-12'],
  ['time', '18:00', new Date(2000, 0, 1, 7, 5), '07:05'],
])(
  'the %s picker returns what the phone displayed',
  async (mode, value, pickedDate, expectedValue) => {
    const onConfirm = jest.fn();
    render(<DateTimePicker mode={mode} title="When" value={value} onConfirm={onConfirm} />, {
      wrapper: PaperProvider,
    });

    await act(async () => NativeDateTimePicker.mock.lastCall[0].onValueChange({}, pickedDate));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  },
);

test.each([
  [{ minimumDate: '2026-12-10' }, 10],
  [{ maximumDate: '2026-12-02' }, 2],
])('the date picker starts inside the range %j', (range, expectedDay) => {
  render(<DateTimePicker mode="date" title="When" value="2026-12-05" {...range} />, {
    wrapper: PaperProvider,
  });

  expect(NativeDateTimePicker.mock.lastCall[0].value.getDate()).toBe(expectedDay);
});

test('a cancelled document picker resolves with null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument(['text/csv'])).toBeNull();
});

test("the snackbar's button calls its action", () => {
  const onAction = jest.fn();
  snackbar.show('Saved', { actionLabel: 'View', onAction });

  Snackbar.show.mock.lastCall[0].action.onPress();

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('the snackbar is announced by the app only on iOS', () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  snackbar.show('Saved');

  const expectedCalls = Platform.select({ ios: [['Saved']], android: [] });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
