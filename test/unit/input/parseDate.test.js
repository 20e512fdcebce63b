import fc from 'fast-check';
import { addDays, toLocalDate } from '../../../domain/dates';
import { formatDateInput, parseDate } from '../../../domain/input/parseDate';

const calendarDates = fc
  .integer({ min: 0, max: 60_000 })
  .map((dayCount) => addDays('1900-01-01', dayCount));
const locales = fc.constantFrom('de-DE', 'de-AT', 'en-GB', 'en-US', 'en-CA');

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 8) }));

test.each([
  '2026-03-01',
  '2026/3/1',
  '1.3.2026',
  ' 01. 03. 26 ',
  '1/3/26',
  '01032026',
  '20260301',
  '1. März 2026',
  '1 MAR 2026',
  'March 1st, 2026',
  '1st of March 2026',
  '1-Mrz-26',
])('%s is 1 March 2026', (text) => {
  expect(parseDate(text, 'de-DE')).toEqual({ value: '2026-03-01' });
});

test.each([
  ['01/03/2026', 'en-US', '2026-01-03'],
  ['01/03/2026', 'en-GB', '2026-03-01'],
  ['01.03.2026', 'en-US', '2026-03-01'],
  ['25/03/2026', 'en-US', '2026-03-25'],
  ['20122019', 'de-DE', '2019-12-20'],
  ['1.3.98', 'de-DE', '1998-03-01'],
  ['29.2.2028', 'de-DE', '2028-02-29'],
])('%s in %s is %s', (text, locale, expectedDate) => {
  expect(parseDate(text, locale)).toEqual({ value: expectedDate });
});

test.each([
  '29.2.2027',
  '31.04.2026',
  '13.13.2026',
  '03.25.2026',
  '1.3.',
  '1.3.202',
  '2026',
  '0026-03-01',
  'soon',
])('%s is no date', (text) => {
  expect(parseDate(text, 'de-DE')).toEqual({ error: 'invalidDate' });
});

test('day and month are ambiguous where the locale writes the year first', () => {
  expect(parseDate('01/03/2026', 'en-CA')).toEqual({ error: 'ambiguousDate' });
});

test('the text of a date field is read back as the same date', () => {
  fc.assert(
    fc.property(calendarDates, locales, (date, locale) => {
      expect(parseDate(formatDateInput(date, locale), locale)).toEqual({ value: date });
    }),
  );
});

test('a date with its month spelled out is read in any locale', () => {
  fc.assert(
    fc.property(calendarDates, locales, locales, (date, writerLocale, readerLocale) => {
      const text = toLocalDate(date).toLocaleDateString(writerLocale, { dateStyle: 'long' });
      expect(parseDate(text, readerLocale)).toEqual({ value: date });
    }),
  );
});
