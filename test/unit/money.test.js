import fc from 'fast-check';
import { createFormatters } from '../../domain/formatters';
import { sumAmounts, sumByCurrency } from '../../domain/money';

test('case 1: 49,90 and 1.299,00 total 1.348,90 €', () => {
  const { formatMoney } = createFormatters({ locale: 'de-DE' });

  expect(formatMoney(sumAmounts([49.9, 1299]), 'EUR')).toBe('1.348,90\u00a0€');
});

test('a sum of amounts equals the sum of their cents', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -1e8, max: 1e8 })), (centAmounts) => {
      const totalCents = centAmounts.reduce((total, cents) => total + cents, 0);
      expect(sumAmounts(centAmounts.map((cents) => cents / 100))).toBe(totalCents / 100);
    }),
  );
});

test('currencies are totalled apart, the most frequent first', () => {
  const entries = [
    { amount: 500, currency: 'CHF' },
    { amount: 0.1, currency: 'EUR' },
    { amount: 0.2, currency: 'EUR' },
  ];

  expect(sumByCurrency(entries)).toEqual([
    { amount: 0.3, currency: 'EUR' },
    { amount: 500, currency: 'CHF' },
  ]);
});

test.each([
  ['PLN', 'zł'],
  ['GBP', '£'],
  ['CAD', 'CA$'],
  ['SEK', 'SEK'],
])('%s is printed as %s', (currency, expectedSymbol) => {
  expect(createFormatters({ locale: 'de-DE' }).formatMoney(5, currency)).toBe(
    `5,00\u00a0${expectedSymbol}`,
  );
});
