import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then chooses between `_one` and `_other`, as English does.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // Spelled out, so that no look-up searches its key for separators or tries another language.
  nsSeparator: false,
  keySeparator: '.',
  fallbackLng: false,
  // React Native draws text as text, so escaping would only garble names like O'Neil.
  interpolation: { escapeValue: false },
});

/** For code outside components, and for those that every log renders: `useTranslation()` is costly. */
export const t = i18n.t;
