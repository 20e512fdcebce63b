import fc from 'fast-check';
import { parseAmount, resolveTypedCurrency } from '../../../domain/input/parseAmount';

const LOCALES = ['de-DE', 'de-CH', 'de-AT', 'en-GB', 'en-US'];

test.each([
  ['49,90', 'de-DE', 49.9],
  ['1.299,00', 'de-DE', 1299],
  ['1,299.00', 'en-GB', 1299],
  ["1'299.00", 'de-DE', 1299],
  ['€ 49,90', 'en-GB', 49.9],
  ['49,-', 'de-DE', 49],
])('case 1: %s in %s is %d', (text, locale, expectedAmount) => {
  expect(parseAmount(text, locale)).toEqual({ value: expectedAmount });
});

test.each([
  ['1.299', 'de-DE', 1299],
  ['1,299', 'en-US', 1299],
  ['1 299,5 eur', 'en-GB', 1299.5],
  ['\ufeff 49.90 ', 'de-DE', 49.9],
  ['Fr. 1’299.–', 'de-CH', 1299],
  ['Fr.50', 'de-CH', 50],
  ['$.50', 'en-US', 0.5],
  ['49,- €', 'de-DE', 49],
  ['-€5', 'en-GB', -5],
  ['−5,00 zł', 'de-DE', -5],
  ['1.234.567', 'en-GB', 1234567],
  ['-0', 'en-GB', 0],
])('%s in %s is %d', (text, locale, expectedAmount) => {
  expect(parseAmount(text, locale)).toEqual({ value: expectedAmount });
});

test.each(['12abc', 'abc', '€', '-', ',', '1,2,3', '12 34', '1e3', '5-3', '0x10', '€5$'])(
  'case 1: %s is an error, not zero',
  (text) => {
    expect(parseAmount(text, 'de-DE')).toEqual({ error: 'invalidNumber' });
  },
);

test.each([
  ['1.299', 'en-GB'],
  ['1,299', 'de-DE'],
])('%s is ambiguous in %s', (text, locale) => {
  expect(parseAmount(text, locale)).toEqual({ error: 'ambiguousNumber' });
});

test('a fraction of a cent is refused', () => {
  expect(parseAmount('0,125', 'de-DE')).toEqual({ error: 'tooManyDecimals' });
});

test('an amount formatted in any locale is read back in any other', () => {
  const locale = fc.constantFrom(...LOCALES);
  fc.assert(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      locale,
      locale,
      (cents, writerLocale, readerLocale) => {
        const text = (cents / 100).toLocaleString(writerLocale, {
          style: 'currency',
          currency: 'EUR',
        });
        expect(parseAmount(text, readerLocale)).toEqual({ value: cents / 100 });
      },
    ),
  );
});

test('any text gives a finite amount or an error', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' -€a") }), (text) => {
      const { value, error } = parseAmount(text, 'de-DE');
      expect(Number.isFinite(value)).toBe(error === undefined);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['£5', 'EUR', 'GBP'],
  ['5 chf', 'EUR', 'CHF'],
  ['$5', 'CAD', 'CAD'],
  ['$5', 'EUR', 'USD'],
  ['5', 'SEK', 'SEK'],
])('%s typed with %s selected means %s', (text, selectedCurrency, expectedCurrency) => {
  expect(resolveTypedCurrency(text, selectedCurrency)).toBe(expectedCurrency);
});
