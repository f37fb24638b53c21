import { useLayoutEffect, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n, resolveLanguage } from '../../lib/i18n';
import { useServices } from '../../lib/services/ServicesContext';
import { usePreferences } from '../../store/preferences';

/** Applies the chosen language, or else the phone's. */
export function LanguageProvider({ children }) {
  const { appState, getDeviceLanguages } = useServices();
  const { preferences } = usePreferences();
  // The phone's language is changed outside the app, so it is read again on each return.
  const language = useSyncExternalStore(appState.subscribe, () =>
    resolveLanguage([preferences.language, ...getDeviceLanguages()]),
  );
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
