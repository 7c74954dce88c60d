// Hermes has no Intl.PluralRules, which i18next needs at start-up.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_STRINGS } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_STRINGS };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: ENGLISH_STRINGS } },
  initAsync: false,
  // React escapes text itself; code that builds HTML escapes each translated string.
  interpolation: { escapeValue: false },
});
