import { clearInitialURL, createURL, getLinkingURL, openURL } from 'expo-linking';

export const linking = {
  /** Returns the start of the links that open this app. */
  getUrlPrefix: () => createURL(''),

  /** Returns the link that launched the app, or null. Android would keep it for the next launch. */
  takeLaunchUrl() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },

  openUrl: (url) => openURL(url),
};
