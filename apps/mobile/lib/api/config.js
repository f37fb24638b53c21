/** @typedef {import('./schema').components['schemas']} Schemas */

/** Creates the call for the operator's settings. */
export function createConfigApi(sendRequest) {
  return {
    /** @type {() => Promise<Schemas['ClientConfig']>} */
    getClientConfig: () => sendRequest({ url: '/config' }),
  };
}
