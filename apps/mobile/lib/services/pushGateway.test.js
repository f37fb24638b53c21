import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';
import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const reminder = {
  id: 'reminder-1',
  kind: 'balance_due',
  customerName: 'Asha',
  amountPaise: 6_800_000,
  dueOn: '2026-12-02',
  fireAt: '2026-12-02T03:30:00Z',
};

function createGateway(reminders = [reminder]) {
  const dependencies = {
    api: { reminders: { registerPushToken: jest.fn(), listReminders: async () => reminders } },
    subscribeToReminders: jest.fn(() => jest.fn()),
    getNowMs: () => Date.parse('2026-12-01T06:00:00Z'),
    notifications,
  };
  return { gateway: createPushGateway(dependencies), ...dependencies };
}

beforeEach(() => jest.clearAllMocks());

test('registers the token with the server', async () => {
  const { gateway, api } = createGateway();

  await gateway.register('token-1');

  expect(api.reminders.registerPushToken).toHaveBeenCalledWith('token-1');
});

test('asks for permission although Android reports denied before the first prompt', async () => {
  await createGateway().gateway.register('token-1');

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('schedules only the reminders that are still ahead', async () => {
  const pastReminder = { ...reminder, id: 'reminder-0', fireAt: '2026-12-01T03:30:00Z' };

  await createGateway([pastReminder, reminder]).gateway.refresh();

  const expectedRequest = {
    identifier: 'reminder-1',
    content: { title: 'Payment due', body: '₹68,000 is due from Asha on 2 Dec.', data: reminder },
    trigger: { type: 'date', date: Date.parse(reminder.fireAt), channelId: 'reminders' },
  };
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([[expectedRequest]]);
});

test('schedules nothing from a reply that arrives after clear', async () => {
  const { gateway } = createGateway();

  await Promise.all([gateway.refresh(), gateway.clear()]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancels the reminders that were being scheduled when clear was called', async () => {
  const reminders = ['a', 'b', 'c'].map((id) => ({ ...reminder, id }));
  const { gateway } = createGateway(reminders);
  const { cancelAllScheduledNotificationsAsync, scheduleNotificationAsync } = Notifications;
  const cleared = new Promise((resolve) =>
    scheduleNotificationAsync.mockImplementationOnce(() => resolve(gateway.clear())),
  );

  await Promise.all([gateway.refresh(), cleared]);

  expect(cancelAllScheduledNotificationsAsync.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    scheduleNotificationAsync.mock.invocationCallOrder.at(-1),
  );
});

test('delivers a reminder from the socket', () => {
  const { gateway, subscribeToReminders } = createGateway();
  const handler = jest.fn();
  gateway.onMessage(handler);

  subscribeToReminders.mock.calls[0][0](reminder);

  expect(handler).toHaveBeenCalledWith({ reminder, wasTapped: false });
});

test('delivers the notification that launched the app', () => {
  const response = { notification: { request: { content: { data: reminder } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const handler = jest.fn();

  createGateway().gateway.onMessage(handler);

  expect(handler).toHaveBeenCalledWith({ reminder, wasTapped: true });
});
