import { createObjectRule, createRuleBuilders } from '../../domain/input/formRules';
import { buildEmailUrl, buildPhoneUrl } from '../../domain/notes/contactUrls';
import { listNoteRows } from '../../domain/notes/listNoteRows';
import { listNoteFields } from '../../domain/notes/noteFields';
import { defineNoteRules, toFormRecord, toNoteContent } from '../../domain/notes/noteForm';
import { NOTE_KINDS } from '../../domain/schemas/note';
import { createLocalization } from '../support/createLocalization';

const localization = createLocalization();

const buildNote = (content) => ({ kind: 'insurance', fields: {}, validUntil: null, ...content });

const listRowTexts = (content) =>
  listNoteRows(buildNote(content), localization).map(({ label, value }) => `${label}: ${value}`);

function editNote(content, editedInputs) {
  const fields = listNoteFields(buildNote(content), localization.t);
  const record = toFormRecord(fields);
  const formRule = createObjectRule(
    defineNoteRules(fields, createRuleBuilders({ locale: 'en-GB' })),
  );
  const inputs = { ...formRule.toInput(record), ...editedInputs };
  return toNoteContent(fields, formRule.createSchema(record).parse(inputs));
}

test.each(NOTE_KINDS)('each field of the kind %s has a label', (kind) => {
  const labels = listNoteFields(buildNote({ kind }), localization.t).map(({ label }) => label);

  expect(labels.filter((label) => label.startsWith('notes.'))).toEqual([]);
});

test('rows list the filled fields in the order of the table', () => {
  const fields = { remarks: 'Covers the trailer', startDate: '2026-03-01', insurer: 'Nordrad' };

  expect(listRowTexts({ fields, validUntil: '2027-02-28' })).toEqual([
    'Insurer: Nordrad',
    'Start date: 1 Mar 2026',
    'End date: 28 Feb 2027',
    'Remarks: Covers the trailer',
  ]);
});

test('an edit stores the end date apart and removes a cleared field', () => {
  const content = editNote(
    { fields: { insurer: 'Nordrad', phone: '110' } },
    { phone: '', validUntil: '1.3.2028' },
  );

  expect(content).toEqual({ fields: { insurer: 'Nordrad' }, validUntil: '2028-03-01' });
});

describe('an imported note', () => {
  test.each([
    [{ fields: { 'Policy no.': '17' } }, 'Policy no.: 17'],
    [{ fields: { constructor: 'Koga' } }, 'constructor: Koga'],
    [{ fields: { startDate: 'spring 2024' } }, 'Start date: spring 2024'],
    [{ fields: { startDate: '2026-02-30' } }, 'Start date: 2026-02-30'],
    [{ kind: 'contact', validUntil: '2027-02-28' }, 'End date: 28 Feb 2027'],
  ])('shows %j', (content, expectedText) => {
    expect(listRowTexts(content)).toEqual([expectedText]);
  });

  test.each([
    [
      'unknown keys',
      { 'a.b[0]': 'path', '': 'unnamed', validUntil: 'open-ended', unknown9: 'text' },
    ],
    ['a date that is not one', { startDate: 'spring 2024' }],
    ['a value longer than its field allows', { policyNumber: 'x'.repeat(2000) }],
  ])('keeps %s through an edit', (_title, fields) => {
    expect(editNote({ fields }, { insurer: 'Nordrad' }).fields).toEqual({
      ...fields,
      insurer: 'Nordrad',
    });
  });
});

test.each([
  ['089 / 99998-140', 'tel:08999998140'],
  ['+49 (0)89 99998 140', 'tel:+498999998140'],
  ['(+49) 89 99998140', 'tel:+498999998140'],
  ['(020) 7946 0018', 'tel:02079460018'],
  ['01.99.00.12.34', 'tel:0199001234'],
  ['+1 (202) 555-0143 ext. 12', 'tel:+12025550143'],
  ['24h hotline: 030 23125 777', 'tel:03023125777'],
  ['030 23125 777 (8-18)', 'tel:03023125777'],
  ['030 23125 777 24/7', 'tel:03023125777'],
  ['030 23125 777, 030 23125 778', 'tel:03023125777'],
  ['\u202a+49\u00a030\u00a023125777\u202c', 'tel:+493023125777'],
  ['030 23125 777 / 030 23125 778', null],
  ['0800 123456 8-18 Uhr', 'tel:0800123456'],
  ['0800 123456 8 bis 18h', 'tel:0800123456'],
  ['0800 123456 08:00–18:00', 'tel:0800123456'],
  ['0800 123456 8.00 - 18.00', 'tel:0800123456'],
  ['0800 123456 9 am to 5.30 pm', 'tel:0800123456'],
  ['0800 123456 24 hours', 'tel:0800123456'],
  ['0800 123456 0,20 €/Anruf', 'tel:0800123456'],
  ['Mo-Fr 8-18 Uhr: 0800 123456', 'tel:0800123456'],
  ['0800 12 34 56 am Wochenende', 'tel:0800123456'],
  ['0800 123 4-56 Hotline', 'tel:0800123456'],
  ['see the card', null],
])('the phone number "%s" dials %s', (text, expectedUrl) => {
  expect(buildPhoneUrl(text)).toBe(expectedUrl);
});

test.each([
  [' shop@radhaus.example ', 'mailto:shop@radhaus.example'],
  ['shop@radhaus.example?subject=Hi', 'mailto:shop@radhaus.example%3Fsubject%3DHi'],
  ['ask at the desk', null],
])('the email address "%s" opens %s', (text, expectedUrl) => {
  expect(buildEmailUrl(text)).toBe(expectedUrl);
});
