/** @typedef {import('./schema').components['schemas']} Schemas */

/** Creates the calls for the user's signed-in devices. */
export function createDevicesApi(sendRequest) {
  return {
    /** @type {() => Promise<Schemas['Device'][]>} */
    listDevices: () => sendRequest({ url: '/devices' }),
    revokeDevice: (id) => sendRequest({ method: 'delete', url: `/devices/${id}` }),
  };
}
