import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { i18n } from '../lib/i18n';
import { createAppStore } from '../store/createAppStore';
import { addIndicFontFaces } from './browserFonts';
import { preventHiddenOverflowScroll } from './browserOverflow';
import { createDevServices } from './createDevServices';
import { DevTools } from './DevTools';

if (Platform.OS === 'web') {
  addIndicFontFaces();
  preventHiddenOverflowScroll();
}

// The screenshot script changes the language of a screen that is already open.
globalThis.toranI18n = i18n;

const store = createAppStore(createDevServices());

registerRootComponent(() => (
  <App store={store}>
    <DevTools />
  </App>
));
