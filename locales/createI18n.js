import 'intl-pluralrules'; // Hermes has no Intl.PluralRules.
import { createInstance } from 'i18next';
import { de } from './de';
import { en } from './en';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // React renders text as text, and the PDF templates escape what they insert.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
