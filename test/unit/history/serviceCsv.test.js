import fc from 'fast-check';
import Papa from 'papaparse';
import { buildServiceCsv } from '../../../domain/history/buildServiceCsv';
import { createI18n } from '../../../locales/createI18n';
import { buildBike } from '../../support/buildBike';
import { buildService } from '../../support/historyBuilders';

const TRANSLATORS = { en: createI18n('en').t, de: createI18n('de').t };
const FULL_ENTRY = {
  odometerKm: 3900.5,
  workshop: 'Müller; Söhne',
  cost: 1299,
  notes: '28", new',
  documentId: 'invoice',
};

function buildCsv(serviceFields, { locale = 'en-GB', unit = 'km' } = {}) {
  const records = {
    bike: buildBike(),
    services: serviceFields.map(buildService),
    documents: [{ id: 'invoice', title: 'R-17' }],
  };
  return buildServiceCsv(records, { t: TRANSLATORS[locale.slice(0, 2)], locale, unit });
}

const parseRows = (csv) => Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data;

test('English has a byte order mark, commas and decimal points', () => {
  expect(buildCsv([FULL_ENTRY])).toBe(
    '\ufeffDate,Type,Odometer (km),Workshop,Cost,Currency,Notes,Linked document\r\n' +
      '2026-03-01,Chain,3900.5,Müller; Söhne,1299.00,EUR,"28"", new",R-17',
  );
});

test('German has a byte order mark, semicolons and decimal commas', () => {
  expect(buildCsv([FULL_ENTRY], { locale: 'de-DE' })).toBe(
    '\ufeffDatum;Art;Tachostand (km);Werkstatt;Kosten;Währung;Notizen;Verknüpftes Dokument\r\n' +
      '2026-03-01;Kette;3900,5;"Müller; Söhne";1299,00;EUR;"28"", new";R-17',
  );
});

test.each([
  ['de-CH', ';49.90;EUR;'],
  ['en-DE', ';49,90;EUR;'],
  ['en-US', ',49.90,EUR,'],
])('%s writes a cost as %s', (locale, expectedText) => {
  expect(buildCsv([{ cost: 49.9 }], { locale })).toContain(expectedText);
});

test.each(['=1+1', '+49 89 123', '-2+3', '@home', '=1+1\nsecond line', '\t=1+1'])(
  'the note %j stays text',
  (notes) => {
    expect(parseRows(buildCsv([{ notes }]))[0].Notes).toBe(`'${notes}`);
  },
);

test.each([
  ['en-GB', ',-12.50,'],
  ['de-DE', ';-12,50;'],
])('a negative cost stays a number in %s', (locale, expectedText) => {
  expect(buildCsv([{ cost: -12.5 }], { locale })).toContain(expectedText);
});

test('distances are in the chosen unit', () => {
  expect(parseRows(buildCsv([{ odometerKm: 1609.344 }], { unit: 'mi' }))).toMatchObject([
    { 'Odometer (mi)': '1000' },
  ]);
});

test('a missing value is an empty cell, and zero is not', () => {
  const csv = buildCsv([{ date: '2026-04-01', cost: 0, odometerKm: 0 }, {}]);

  expect(csv.split('\r\n').slice(1)).toEqual([
    '2026-03-01,Chain,,,,,,',
    '2026-04-01,Chain,0,,0.00,EUR,,',
  ]);
});

test('any note fills exactly its own cell and starts no formula', () => {
  const note = fc.string({ unit: fc.constantFrom(...'=+-@",;\n\r\t aü') });
  fc.assert(
    fc.property(note, (notes) => {
      const rows = parseRows(buildCsv([{ notes, documentId: 'invoice' }]));

      expect(rows).toMatchObject([{ 'Linked document': 'R-17' }]);
      expect(rows[0].Notes.replace(/^'/, '')).toBe(notes);
      expect(rows[0].Notes.trim()).not.toMatch(/^[=+\-@]/);
    }),
  );
});
