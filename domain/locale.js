import { FALLBACK_CURRENCY } from '../constants/currencies';

const FALLBACK_LOCALES = { en: 'en-GB', de: 'de-DE' };

/**
 * Resolves the language setting against the device's preferred locales. `locale` formats dates
 * and numbers: the device's own variant of `language` if it has one, so Swiss and US habits hold.
 */
export function resolveLocale(languageSetting, deviceLocales) {
  const systemLanguage =
    deviceLocales.find(({ languageCode }) => languageCode in FALLBACK_LOCALES)?.languageCode ??
    'en';
  const language = languageSetting === 'system' ? systemLanguage : languageSetting;
  const [primaryLocale] = deviceLocales;
  const matchingLocale = deviceLocales.find(({ languageCode }) => languageCode === language);
  return {
    language,
    locale: matchingLocale ? toIntlLocale(matchingLocale) : FALLBACK_LOCALES[language],
    deviceLocale: toIntlLocale(primaryLocale),
    region: primaryLocale.regionCode,
  };
}

// Keeps language, script and region. Extensions can select digits that the parsers do not read.
function toIntlLocale({ languageTag }) {
  return /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2})?/.exec(languageTag)[0];
}

export function getDefaultSettings({ currencyCode, measurementSystem }) {
  return {
    language: 'system',
    currency: currencyCode ?? FALLBACK_CURRENCY,
    unit: ['us', 'uk'].includes(measurementSystem) ? 'mi' : 'km',
    cloudOcrEnabled: false,
  };
}
