import fc from 'fast-check';
import { extractSuggestions } from '../../../domain/receipt/extractSuggestions';
import { extractField, EXTRACTION_OPTIONS, getTopValues } from '../../support/extractFromText';
import { layOutText, rotateBoxes } from '../../support/layOutText';

const INVOICE = `Zweirad Hollerbach GmbH
Kirchweg 12, 26122 Oldenburg
Lieferdatum                                 02.01.2027
Rechnungsdatum                              04.01.2027
Zahlbar bis                                 18.01.2027
Trekkingrad Nordkamp T3                     1.091,60 €
Rahmennummer                              WTU123C4567K
Akku-Nr.                                  AB1234567890
MwSt. 19 %                                    207,40 €
Gesamtbetrag                                1.299,00 €
Gegeben                                     1.300,00 €
Rückgeld                                        1,00 €`;

const extract = (boxes) => extractSuggestions([boxes], EXTRACTION_OPTIONS);
const extractText = (boxes) => extract(boxes).find(({ field }) => field === 'text').value;
const EXPECTED_TEXT = INVOICE.replace(/ +/g, ' ');

test('reads every field of an invoice whose labels and figures are separate boxes', () => {
  expect(getTopValues(extract(layOutText(INVOICE)))).toEqual({
    date: '2027-01-04',
    amount: '1299.00',
    vendor: 'Zweirad Hollerbach GmbH',
    frameNumber: 'WTU123C4567K',
  });
});

test('a suggestion names its source and the row that it came from', () => {
  expect(extractField('amount', INVOICE)[0]).toMatchObject({
    source: 'device',
    line: 'Gesamtbetrag 1.299,00 €',
    currency: 'EUR',
  });
});

test('offers at most two runners-up', () => {
  expect(
    extractField('amount', 'Chain      1.00\nSpoke      2.00\nValve      4.00\nCable      8.00'),
  ).toHaveLength(3);
});

test('rebuilds the rows from boxes in any order', () => {
  const boxes = layOutText(INVOICE);
  fc.assert(
    fc.property(fc.shuffledSubarray(boxes, { minLength: boxes.length }), (shuffledBoxes) => {
      expect(extractText(shuffledBoxes)).toBe(EXPECTED_TEXT);
    }),
    { numRuns: 20 },
  );
});

// At 3.3 degrees each figure is level with the label of the next row.
test.each([1, -2, 3.3, -3.3, 7, -12, 20, 90, 94, 180, 175, 270])(
  'rebuilds the rows of a page turned by %d degrees',
  (degrees) => {
    expect(extractText(rotateBoxes(layOutText(INVOICE), degrees))).toBe(EXPECTED_TEXT);
  },
);

test('follows the angle that a recogniser gives', () => {
  const slope = Math.tan((5 * Math.PI) / 180);
  const boxes = layOutText(INVOICE).map((box) => ({
    ...box,
    y: box.y + slope * (box.x + box.width / 2),
    angle: 5,
  }));
  expect(extractText(boxes)).toBe(EXPECTED_TEXT);
});

test('joins the touching fragments of a PDF word', () => {
  const fragments = ['Ges', 'amt'].map((text, index) => ({
    text,
    x: 20 * index,
    y: 0,
    width: 20,
    height: 12,
  }));
  expect(extractText(fragments)).toBe('Gesamt');
});

test.each([[[]], [[[]]], [[[{ text: ' ', x: 0, y: 0, width: 5, height: 5 }]]]])(
  'returns nothing for %j',
  (pages) => {
    expect(extractSuggestions(pages, EXTRACTION_OPTIONS)).toEqual([]);
  },
);

test('returns an overlong row as text only', () => {
  const text = '1,1.'.repeat(50_000);
  expect(extract(layOutText(text))).toEqual([
    expect.objectContaining({ field: 'text', value: text }),
  ]);
});

test('gives well-formed suggestions for any boxes', () => {
  const word = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(...INVOICE.split(/\s+/)));
  const size = fc.integer({ min: 0, max: 300 });
  const text = fc.array(word, { maxLength: 4 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(
      fc.array(fc.record({ text, x: size, y: size, width: size, height: size })),
      (boxes) => {
        for (const { value, confidence } of extract(boxes)) {
          expect(value).not.toBe('');
          expect(confidence).toBeGreaterThanOrEqual(0);
          expect(confidence).toBeLessThanOrEqual(1);
        }
      },
    ),
    { numRuns: 500 },
  );
});
