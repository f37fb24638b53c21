import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createExpoServices } from '../lib/services/createExpoServices';
import { createNetwork } from '../lib/services/network';
import { createSharing } from '../lib/services/sharing';
import { createBrowserServices } from './browserServices';
import { useDevStore } from './devStore';
import { createFakePushGateway } from './FakePushGateway';
import { fakeSnackbar } from './FakeSnackbar';

const SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8080';
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the computer that serves this bundle. */
function getDefaultServerUrl() {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${hostname}:${SERVER_PORT}`;
}

/** Creates the real services, with fakes for what Expo Go or the browser lacks. */
export function createDevServices() {
  const serverUrl = useDevStore.getState().serverUrl ?? getDefaultServerUrl();
  const platformServices = isBrowser
    ? createBrowserServices()
    : // Expo Go lacks react-native-share, so a PDF goes through the share sheet.
      { network: createNetwork(serverUrl), sharing: createSharing(async () => false) };
  return {
    ...createExpoServices(serverUrl),
    ...platformServices,
    snackbar: fakeSnackbar,
    createPushGateway: createFakePushGateway,
  };
}
