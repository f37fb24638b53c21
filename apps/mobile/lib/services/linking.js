import { createURL, openURL } from 'expo-linking';

export const linking = {
  /** Returns the start of the links that open this app. */
  getUrlPrefix: () => createURL(''),
  openUrl: (url) => openURL(url),
};
