import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';

import { appState } from './appState';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { linking } from './linking';
import { printing } from './printing';
import { secureStore } from './secureStore';

/**
 * Creates the services whose native modules are part of the Expo SDK.
 * @param {string} serverUrl
 * @returns {Partial<import('./ServicesContext').Services>} An entry point adds `network`,
 *   `snackbar`, `sharing` and `createPushGateway`.
 */
export function createExpoServices(serverUrl) {
  return {
    serverUrl,
    deviceName: modelName ?? '',
    getDeviceLanguages: () => getLocales().map(({ languageCode }) => languageCode),
    createId: randomUUID,
    clock: { now: Date.now },
    WebSocket,
    storage: AsyncStorage,
    secureStore,
    appState,
    DateTimePicker,
    haptics,
    printing,
    files,
    linking,
    documentPicker,
  };
}
