import { findBrands } from '../../domain/review/findBrands';
import { buildReviewItems } from '../../domain/review/reviewItems';

const buildSuggestion = (field, value, details) => ({ field, value, confidence: 0.9, ...details });

test('only the fields that the form has are offered', () => {
  const suggestions = [
    buildSuggestion('date', '2026-03-01'),
    buildSuggestion('frameNumber', 'AB12345'),
    buildSuggestion('text', 'Invoice'),
  ];

  expect(
    buildReviewItems(suggestions, { date: null, vendor: null }).map((item) => item.field),
  ).toEqual(['date']);
});

test.each([
  ['CHF', 'CHF'],
  [undefined, 'EUR'],
])('an amount printed in %s is applied in %s', (currency, expectedCurrency) => {
  const [item] = buildReviewItems([buildSuggestion('amount', '49.90', { currency })], {
    amount: null,
    currency: 'EUR',
  });

  expect(item.candidates[0].values).toEqual({ amount: 49.9, currency: expectedCurrency });
});

test('a low confidence marks a candidate as unsure', () => {
  const suggestions = [
    buildSuggestion('vendor', 'Radhaus'),
    buildSuggestion('vendor', 'Markt', { confidence: 0.2 }),
  ];
  const [item] = buildReviewItems(suggestions, { vendor: null });

  expect(item.candidates.map((candidate) => candidate.isUnsure)).toEqual([false, true]);
});

test.each([
  ['Fahrrad Fischer GmbH\n1 Gazelle Ultimate C380 3.299,00', 'Gazelle'],
  ['Date 14.03.2024 Time 10:32\nMake: RIESE + MUELLER', 'Riese & Müller'],
  ['Open 9 to 6\nUnion Street 4\nTrekkingrad 899,00', undefined],
])('the brand in %j is %s', (text, expectedBrand) => {
  expect(findBrands(text)[0]?.value).toBe(expectedBrand);
});
