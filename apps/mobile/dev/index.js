import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createAppStore } from '../store/createAppStore';
import { createDevServices } from './createDevServices';
import { DevTools } from './DevTools';

const store = createAppStore(createDevServices());

registerRootComponent(() => (
  <App store={store}>
    <DevTools />
  </App>
));
