import { i18n } from '../i18n';
import { describeReminder } from '../i18n/reminders';

/**
 * @typedef {object} PushMessage
 * @property {import('../api/schema').components['schemas']['Reminder']} reminder
 * @property {boolean} wasTapped True for a tapped notification, false for a live message.
 *
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<void>} register Registers this device for reminders.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Subscribes.
 * @property {() => Promise<void>} refresh Renews the reminders that fire with the app closed.
 * @property {() => Promise<void>} clear Removes every reminder from the device.
 */

/**
 * Creates the gateway over the app's own server. Reminders arrive on the sync socket while the app
 * is open, and are scheduled as local notifications for when it is closed.
 * @param {object} dependencies The store's `api`, `subscribeToReminders` and `getNowMs`, and the
 *   `notifications` adapter.
 * @returns {PushGateway}
 */
export function createPushGateway({ api, subscribeToReminders, getNowMs, notifications }) {
  let clearCount = 0;
  let lastWrite = Promise.resolve();

  // Scheduling takes one native call for each reminder, so writes must not interleave.
  function enqueueWrite(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    async register(token) {
      await notifications.requestPermission(i18n.t('reminders.channel'));
      await api.reminders.registerPushToken(token);
    },

    onMessage(handler) {
      const unsubscribeFunctions = [
        subscribeToReminders((reminder) => handler({ reminder, wasTapped: false })),
        notifications.subscribeToTaps((reminder) => handler({ reminder, wasTapped: true })),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    async refresh() {
      const clearCountAtStart = clearCount;
      const reminders = await api.reminders.listReminders();
      // A reply that arrives after sign-out must schedule nothing.
      if (clearCount !== clearCountAtStart) return;
      const entries = reminders.map((reminder) => ({
        ...describeReminder(reminder),
        id: reminder.id,
        data: reminder,
        fireAtMs: Date.parse(reminder.fireAt),
      }));
      const upcomingEntries = entries.filter(({ fireAtMs }) => fireAtMs > getNowMs());
      await enqueueWrite(() => notifications.replaceScheduled(upcomingEntries));
    },

    async clear() {
      clearCount += 1;
      await enqueueWrite(() => notifications.clear());
    },
  };
}
