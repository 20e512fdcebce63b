import { getDefaultSettings, resolveLocale } from '../../domain/locale';

function toDeviceLocale(languageTag) {
  const [languageCode, regionCode] = languageTag.split('-');
  return { languageTag, languageCode, regionCode };
}

test.each([
  ['system', ['de-CH'], { language: 'de', locale: 'de-CH', deviceLocale: 'de-CH' }],
  ['system', ['nl-NL', 'de-DE'], { language: 'de', locale: 'de-DE', deviceLocale: 'nl-NL' }],
  ['system', ['fr-FR'], { language: 'en', locale: 'en-GB', deviceLocale: 'fr-FR' }],
  ['de', ['en-US'], { language: 'de', locale: 'de-DE', deviceLocale: 'en-US', region: 'US' }],
  ['en', ['en-US-u-nu-arab'], { language: 'en', locale: 'en-US' }],
])('language %s on a device with %j resolves to %j', (languageSetting, languageTags, expected) => {
  expect(resolveLocale(languageSetting, languageTags.map(toDeviceLocale))).toMatchObject(expected);
});

test('the defaults follow the region and leave cloud scan off', () => {
  expect(getDefaultSettings({ currencyCode: 'GBP', measurementSystem: 'uk' })).toEqual({
    language: 'system',
    currency: 'GBP',
    unit: 'mi',
    cloudOcrEnabled: false,
  });
});
