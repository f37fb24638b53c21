import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n, resolveLanguage } from '../../lib/i18n';
import { useServices } from '../../lib/services/ServicesContext';
import { usePreferences } from '../../store/preferences';

/** Applies the chosen language, or else the phone's. */
export function LanguageProvider({ children }) {
  const { deviceLanguages } = useServices();
  const { preferences } = usePreferences();
  const language = resolveLanguage([preferences.language, ...deviceLanguages]);
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
