import fc from 'fast-check';
import { addDays, toLocalDate } from '../../../domain/dates';
import { UNSURE_CONFIDENCE_THRESHOLD } from '../../../domain/receipt/confidence';
import { extractField } from '../../support/extractFromText';

const extractDates = (text, options) =>
  extractField('date', text, options).map(({ value }) => value);

test('case 7: the invoice date is suggested before a due date above it', () => {
  expect(extractDates('Zahlbar bis 18.01.2027\nRechnungsdatum 04.01.2027')).toEqual([
    '2027-01-04',
    '2027-01-18',
  ]);
});

test.each([
  ['a delivery date', 'Lieferdatum      02.01.2027\nDatum      04.01.2027'],
  ['an order date', 'Order date: 2 Jan 2027      Invoice date: 4 Jan 2027'],
  [
    'the date of an order in a sentence',
    'Ihre Bestellung vom 28.12.2026\nRechnung Nr. 4711 vom 04.01.2027',
  ],
  ['a due date, without a label of its own', 'Fällig am 18.01.2027\nLeipzig, 04.01.2027'],
  ['a billing period', 'Service 01.12.2026 - 31.12.2026\n04.01.2027'],
  ['the end of an offer, by its time of day', 'Sale 10/01/27\n04/01/27 14:32'],
  [
    'other columns of a table',
    'Fällig am       Rechnungsdatum      Lieferdatum\n18.01.2027      04.01.2027          02.01.2027',
  ],
  ['a date in the future', 'Datum 04.01.2072\n04.01.2027'],
])('the date of issue wins over %s', (_title, text) => {
  expect(extractDates(text)[0]).toBe('2027-01-04');
});

test.each([
  '4.3.26',
  '04. 03. 2026',
  '2026-03-04T10:15:00',
  '4. März 2026',
  '04-MAR-26',
  '4th of March 2026',
  'March 4 , 2026',
  "Mar04'26",
  'O4/03/2O26',
  '04/0372026',
  '04/03/202614:05',
  'Date: 20260304',
])('reads "%s"', (text) => {
  expect(extractDates(text)[0]).toBe('2026-03-04');
});

test.each([
  '31.02.2026',
  'Tel. 03-40211233',
  'St.-Nr. 231/12/04576',
  'Time 11.14.00',
  'Zeit 14.03. 13:39',
])('finds no date in "%s"', (text) => {
  expect(extractDates(text)).toEqual([]);
});

describe('03/04/2026', () => {
  test.each([
    ['a US address', 'Boulder, CO 80302', '2026-03-04'],
    ['another date with the month first', 'Due 03/18/2026', '2026-03-04'],
    ['another date with the day first', 'Due 17/04/2026', '2026-04-03'],
    ['pounds', 'Total £12.00', '2026-04-03'],
  ])('follows %s on the paper, whatever the phone prefers', (_title, evidence, expected) => {
    for (const prefersMonthFirst of [true, false]) {
      expect(extractDates(`Date 03/04/2026\n${evidence}`, { prefersMonthFirst })[0]).toBe(expected);
    }
  });

  test('follows the phone without evidence, and offers the other reading', () => {
    expect(extractDates('Date 03/04/2026', { prefersMonthFirst: true })).toEqual([
      '2026-03-04',
      '2026-04-03',
    ]);
  });

  test('is unsure without evidence', () => {
    expect(extractField('date', 'Date 03/04/2026')[0].confidence).toBeLessThan(
      UNSURE_CONFIDENCE_THRESHOLD,
    );
  });
});

test('reads any past date as Intl formats it', () => {
  fc.assert(
    fc.property(
      fc.nat(5000),
      fc.constantFrom('de-DE', 'de-AT', 'en-GB', 'en-US'),
      fc.constantFrom('short', 'medium', 'long', 'full'),
      (age, locale, dateStyle) => {
        const date = addDays('2027-01-20', -age);
        const text = new Intl.DateTimeFormat(locale, { dateStyle }).format(toLocalDate(date));
        expect(extractDates(text, { prefersMonthFirst: locale === 'en-US' })[0]).toBe(date);
      },
    ),
  );
});
