import fc from 'fast-check';
import { UNSURE_CONFIDENCE_THRESHOLD } from '../../../domain/receipt/confidence';
import { extractField } from '../../support/extractFromText';

const extractAmount = (...rows) => extractField('amount', rows.join('\n'))[0];

describe('the gross total wins', () => {
  test.each([
    [
      'over net and VAT',
      '1299.00',
      ['Summe netto      1.091,60', 'MwSt. 19 %      207,40', 'Gesamtbetrag      1.299,00'],
    ],
    [
      'over the VAT that it includes',
      '119.00',
      ['Summe      119,00', 'Im Gesamtbetrag enthaltene MwSt.      19,00'],
    ],
    [
      'over a net total',
      '120.00',
      ['Net total      100.00', 'VAT 20%      20.00', 'Total      120.00'],
    ],
    [
      'when its label names the VAT rate',
      '59.50',
      ['Arbeit      30,00', 'Gesamt inkl. 19,00 % MwSt.      59,50', 'inkl. 19% MwSt.      9,50'],
    ],
    [
      'when "VAT included" follows it',
      '45.00',
      ['Tyre      30.00', 'Tube      15.00', 'Total (VAT included)      45.00'],
    ],
    [
      'over cash given and change',
      '10.56',
      ['SUMME EUR      10,56', 'Geg. BAR      20,00', 'Rückgeld      9,44'],
    ],
    [
      'over the rest after a deposit',
      '2499.00',
      ['Summe      2.499,00', 'Anzahlung      -500,00', 'Zu zahlen      1.999,00'],
    ],
    [
      'over a rest that is then paid by card',
      '2499.00',
      [
        'Gesamt      2.499,00',
        'Anzahlung vom 02.01.2027      500,00',
        'Restbetrag      1.999,00',
        'EC-Karte      1.999,00',
      ],
    ],
    [
      'over change that is called balance',
      '15.00',
      ['Total      15.00', 'Paid      20.00', 'Balance      5.00'],
    ],
    [
      'over a balance of zero',
      '850.00',
      ['Total      $850.00', 'Amount paid      $850.00', 'Balance due      $0.00'],
    ],
    [
      'over the price before a discount',
      '900.00',
      ['Summe      1.000,00', 'Rabatt 10 %      -100,00', 'Summe      900,00'],
    ],
    [
      'over the price before shipping',
      '54.85',
      ['Total      49.90', 'Shipping      4.95', 'Total      54.85'],
    ],
    [
      'over an early-payment offer',
      '1000.00',
      ['Rechnungsbetrag      1.000,00', 'Zahlbetrag mit 2 % Skonto      980,00'],
    ],
    [
      'over a list price and a saving',
      '799.00',
      ['UVP      999,00', 'Total      799,00', 'Total savings      200,00'],
    ],
    [
      'after cash rounding',
      '16.30',
      ['Total      16.31', 'Rounding      -0.01', 'Cash      16.30'],
    ],
    ['in a tax summary row', '5.03', ['Gesamtbetrag      4,42      0,61      5,03']],
    [
      'below its column heading',
      '238.00',
      ['Netto      MwSt.      Endbetrag', '200,00     38,00      238,00'],
    ],
    ['on the row below its label', '75.00', ['Chain      99.00', '', '', 'Amount due', '£75.00']],
    ['in a sentence', '650.00', ['Der Kaufpreis beträgt 650 Euro und wurde bar übergeben.']],
    ['with a misread label', '24.40', ['Tube      30.00', 'T0tal Anount      24.40']],
    ['with a letter-spaced label', '8.47', ['Schlauch      9,99', 'S U M M E      8,47']],
    [
      'by arithmetic alone',
      '35.70',
      [
        'xxxxx      30,00',
        'xxxxx 19%      5,70',
        'xxxxx      35,70',
        'Bar      50,00',
        'Rückgeld      14,30',
      ],
    ],
    [
      'over its own misread copy',
      '85.20',
      [
        'Tyre      52.50',
        'Chain      32.70',
        'Subtotal      85.20',
        'Total      35.20',
        'Cash      100.00',
        'Change      14.80',
      ],
    ],
  ])('%s', (_title, expected, rows) => {
    expect(extractAmount(...rows).value).toBe(expected);
  });
});

test.each([
  ['1.299,00 €', 'EUR'],
  ['EUR 1299,00', 'EUR'],
  ['1 299,00 €', 'EUR'],
  ['1.299,- €', 'EUR'],
  ["CHF 1'299.00", 'CHF'],
  ['Fr. 1’299.–', 'CHF'],
  ['£1,299', 'GBP'],
  ['$1,299.00', 'USD'],
  ['RM1,299. 00', 'MYR'],
  ['1.299,OO', undefined],
  ['.......1299.00', undefined],
])('reads "%s" with its currency', (figure, currency) => {
  const suggestion = extractAmount(`Total      ${figure}`);
  expect([suggestion.value, suggestion.currency]).toEqual(['1299.00', currency]);
});

test('resolves a dollar sign by the country of the paper', () => {
  expect(extractAmount('ABN 51 824 753 556', 'Total      $89.00').currency).toBe('AUD');
});

test('computes an illegible total from two sums that agree, and marks it unsure', () => {
  const suggestion = extractAmount(
    'Cash      50.00',
    'Change      31.20',
    'Netto      17.74',
    'GST      1.06',
  );
  expect(suggestion.value).toBe('18.80');
  expect(suggestion.confidence).toBeLessThan(UNSURE_CONFIDENCE_THRESHOLD);
});

test('takes no date, time, weight or rate for money', () => {
  expect(extractAmount('04.01.2027 18.30 Uhr', 'Gewicht 14,50 kg', 'MwSt 19,00 %')).toBeUndefined();
});

test('reads any amount as Intl formats it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999_999 }),
      fc.constantFrom('de-DE', 'de-AT', 'de-CH', 'en-GB', 'en-US'),
      (cents, locale) => {
        const figure = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(
          cents / 100,
        );
        expect(extractAmount(`Total      ${figure}`).value).toBe((cents / 100).toFixed(2));
      },
    ),
  );
});
