/** @typedef {import('./schema').components['schemas']} Schemas */

/** Creates the reminder calls. */
export function createRemindersApi(sendRequest) {
  return {
    registerPushToken: (token) =>
      sendRequest({ method: 'put', url: '/push-token', data: { token } }),
    /** @type {() => Promise<Schemas['Reminder'][]>} */
    listReminders: () => sendRequest({ url: '/reminders' }),
  };
}
