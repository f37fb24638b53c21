/** @typedef {import('./schema').components['schemas']} Schemas */

/** Creates the calls that create, delete and leave an account. */
export function createAccountsApi(sendRequest) {
  return {
    /** @type {(body: Schemas['AccountCreation']) => Promise<Schemas['Session']>} */
    createAccount: (data) => sendRequest({ method: 'post', url: '/accounts', data }),
    deleteAccount: (name) =>
      sendRequest({ method: 'post', url: '/account/delete', data: { name } }),
    leaveAccount: () => sendRequest({ method: 'post', url: '/account/leave' }),
  };
}
