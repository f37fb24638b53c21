import { createContext, useContext } from 'react';

/**
 * Everything that the app needs from the device. Each entry point builds one and passes it to
 * `App`. Methods are async unless they subscribe or their type says otherwise.
 *
 * @typedef {object} Services
 * @property {string} serverUrl The API's address, with no trailing slash.
 * @property {string} deviceName Shown in the list of signed-in devices.
 * @property {() => string[]} getDeviceLanguages Returns language codes, most preferred first.
 * @property {() => string} createId Returns a random UUID.
 * @property {{ now(): number }} clock
 * @property {typeof WebSocket} WebSocket
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} storage
 * @property {{ getItem: Function, setItem: Function, removeItem: Function }} secureStore
 * @property {{ subscribe(listener: (isOnline: boolean) => void): () => void }} network
 * @property {{ subscribe(listener: (isActive: boolean) => void): () => void }} appState
 * @property {typeof import('./snackbar').snackbar} snackbar
 * @property {typeof import('./DateTimePicker').DateTimePicker} DateTimePicker
 * @property {typeof import('./haptics').haptics} haptics
 * @property {typeof import('./printing').printing} printing
 * @property {typeof import('./files').files} files
 * @property {ReturnType<typeof import('./sharing').createSharing>} sharing
 * @property {typeof import('./linking').linking} linking
 * @property {typeof import('./documentPicker').documentPicker} documentPicker
 * @property {(dependencies: object) => import('./pushGateway').PushGateway} createPushGateway
 */

export const ServicesContext = createContext(null);

/** @returns {Services} The services that the entry point passed in. */
export function useServices() {
  return useContext(ServicesContext);
}
