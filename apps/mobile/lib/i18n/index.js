import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES } from '../../locales';

const DEFAULT_LANGUAGE = 'en';

/**
 * Reads a language's catalogues into one object, keyed by file name.
 * @param {string} language A key of `LANGUAGES`.
 * @returns {Record<string, object>} The messages of each namespace.
 */
export function readCatalogues(language) {
  const { catalogues } = LANGUAGES[language];
  return Object.fromEntries(
    catalogues.keys().map((key) => [key.slice('./'.length, -'.json'.length), catalogues(key)]),
  );
}

/**
 * Chooses the first language that the app has.
 * @param {(string | null | undefined)[]} preferredLanguages Language codes, most preferred first.
 * @returns {string} A key of `LANGUAGES`.
 */
export function resolveLanguage(preferredLanguages) {
  return preferredLanguages.find((language) => language in LANGUAGES) ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

i18n
  .use(initReactI18next)
  .use({
    type: 'backend',
    init() {},
    read: (language, _namespace, callback) => callback(null, readCatalogues(language)),
  })
  .init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
