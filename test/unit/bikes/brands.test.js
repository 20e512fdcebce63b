import { BRANDS } from '../../../constants/brands';
import { findCompletions } from '../../../domain/search';

test('there are at least 200 different brands', () => {
  expect(new Set(BRANDS).size).toBeGreaterThanOrEqual(200);
});

test.each([
  ['Gaz', 'Gazelle'],
  ['riese muller', 'Riese & Müller'],
  ['MUELLER', 'Riese & Müller'],
  ['cervelo', 'Cervélo'],
  ['ko', 'Koga'],
])('"%s" completes to %s first', (query, expectedBrand) => {
  expect(findCompletions(BRANDS, query)[0]).toBe(expectedBrand);
});
