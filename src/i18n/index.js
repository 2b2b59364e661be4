// Hermes has no Intl.PluralRules, which i18next needs for plurals and ordinal due days.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';

const DEFAULT_LANGUAGE = 'en';
const resources = { en: { translation: en }, es: { translation: es }, fr: { translation: fr } };

export const LANGUAGES = Object.keys(resources);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "Sam & Alex".
  interpolation: { escapeValue: false },
});

/** Returns `preferredLanguage` if set, else the first supported language of `deviceLocales`. */
export function resolveLanguage(preferredLanguage, deviceLocales) {
  const deviceLocale = deviceLocales.find((locale) => LANGUAGES.includes(locale.languageCode));
  return preferredLanguage ?? deviceLocale?.languageCode ?? DEFAULT_LANGUAGE;
}
