import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';

export const notifications = {
  /** Asks for permission, while the system still allows asking. */
  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    // Android reports the status `denied` before the first prompt too, so it cannot be used here.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  /** @param {{ id: string, title: string, body: string, data: object, fireAtMs: number }[]} entries */
  async replaceScheduled(entries) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, fireAtMs, ...content } of entries) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAtMs,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  /** Removes the scheduled notifications and those in the tray. */
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Calls `listener(data)` for each tapped notification, also the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
