import fc from 'fast-check';
import { buildSearchIndex } from '../../../domain/documents/buildSearchIndex';
import { splitAtMatches, trimToFirstMatch } from '../../../domain/documents/splitAtMatches';
import { parseSearchTerms } from '../../../domain/search';

const invoice = { id: 'invoice', title: 'Rechnung', vendor: 'Zweirad Müller', notes: null };
const manual = { id: 'manual', title: 'Anleitung', vendor: null, notes: 'Kopie\nIm blauen Ordner' };
const scannedTexts = [
  { id: 'invoice', ocrText: 'Hauptstraße 4\nKettenöl 7,50\nFahrradkette   11-fach 32,90' },
];

const buildIndex = () => buildSearchIndex([invoice, manual], scannedTexts);

const markMatches = (text, query) =>
  splitAtMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');

const germanText = fc.string({ unit: fc.constantFrom(...'mMuüÜelrsß é.🚲\u0308') });

describe('findDocuments', () => {
  test.each([
    ['a title', 'ANLEIT', [manual]],
    ['notes', 'ordner', [manual]],
    ['a vendor without its umlaut', 'muller', [invoice]],
    ['a vendor with its umlaut spelled out', 'mueller', [invoice]],
    ['part of a scanned compound', 'radkette', [invoice]],
    ['ß typed as ss', 'strasse', [invoice]],
    ['words from different fields', ' kette  müller ', [invoice]],
    ['nothing unless every word matches', 'kette ordner', []],
    ['nothing for pattern syntax', '.*', []],
    ['nothing for an empty field', 'null', []],
  ])('finds %s', async (_description, query, expectedDocuments) => {
    expect((await buildIndex()).findDocuments(query)).toEqual(expectedDocuments);
  });

  test('a typed query finds the same as a pasted one', () =>
    fc.assert(
      fc.asyncProperty(germanText, async (query) => {
        const typedIndex = await buildIndex();
        for (let length = 1; length < query.length; length += 1) {
          typedIndex.findDocuments(query.slice(0, length));
        }

        expect(typedIndex.findDocuments(query)).toEqual((await buildIndex()).findDocuments(query));
      }),
    ));

  test('slow indexing lets other tasks run before it ends', async () => {
    let nowMs = 0;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));
    const otherTask = jest.fn();
    setTimeout(otherTask, 0);
    await buildIndex();
    clock.mockRestore();

    expect(otherTask).toHaveBeenCalled();
  });
});

describe('findMatchingLine', () => {
  test.each([
    ['the first line with the word', invoice, 'kette', 'Kettenöl 7,50'],
    ['the line with the most words', invoice, 'kette fach', 'Fahrradkette 11-fach 32,90'],
    ['a line of the notes', manual, 'blau', 'Im blauen Ordner'],
    ['no line when title and vendor show the match', invoice, 'rechnung muller', null],
  ])('returns %s', async (_description, document, query, expectedLine) => {
    const searchIndex = await buildIndex();

    expect(searchIndex.findMatchingLine(document, parseSearchTerms(query))).toBe(expectedLine);
  });

  test('returns only the matching part of a very long line', async () => {
    const document = { ...manual, notes: `${'Wort '.repeat(5000)}Schlüssel` };
    const searchIndex = await buildSearchIndex([document], []);

    expect(searchIndex.findMatchingLine(document, parseSearchTerms('schlussel'))).toMatch(
      /^.{0,90}Schlüssel$/,
    );
  });
});

describe('splitAtMatches', () => {
  test.each([
    ['Fahrradkette 32,90', 'kette', 'Fahrrad[kette] 32,90'],
    ['Zweirad Müller', 'muller', 'Zweirad [Müller]'],
    ['Zweirad Müller', 'mueller', 'Zweirad [Müller]'],
    ['Zweirad Mu\u0308ller', 'mueller', 'Zweirad [Müller]'],
    ['Große Straße 🚲 Süd', 'sud strasse', 'Große [Straße] 🚲 [Süd]'],
    ['Fahrradkette', 'fahrrad radkette', '[Fahrradkette]'],
  ])('marks %s for "%s"', (text, query, expectedMarkup) => {
    expect(markMatches(text, query)).toBe(expectedMarkup);
  });

  test('keeps every character of the text', () => {
    fc.assert(
      fc.property(germanText, germanText, (text, query) => {
        expect(markMatches(text, query).replace(/[[\]]/g, '')).toBe(text.normalize('NFC'));
      }),
    );
  });
});

test('trimToFirstMatch drops whole words far ahead of the match', () => {
  const line = 'Pos. 12 Artikel 4711 Original Ersatzteil Fahrradkette 32,90';

  expect(trimToFirstMatch(line, parseSearchTerms('kette'))).toBe('… Ersatzteil Fahrradkette 32,90');
});
