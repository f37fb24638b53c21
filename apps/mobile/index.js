import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './App';
import { createExpoServices } from './lib/services/createExpoServices';
import { createNetwork } from './lib/services/network';
import { notifications } from './lib/services/notifications';
import { createPushGateway } from './lib/services/pushGateway';
import { createSharing } from './lib/services/sharing';
import { snackbar } from './lib/services/snackbar';
import { sendWhatsAppFile } from './lib/services/whatsAppFiles';
import { createAppStore } from './store/createAppStore';

const { serverUrl } = Constants.expoConfig.extra;

const services = {
  ...createExpoServices(serverUrl),
  network: createNetwork(serverUrl),
  snackbar,
  sharing: createSharing(sendWhatsAppFile),
  createPushGateway: (dependencies) => createPushGateway({ ...dependencies, notifications }),
};
const store = createAppStore(services);

registerRootComponent(() => <App store={store} />);
