import fc from 'fast-check';
import ICAL from 'ical.js';
import { buildCalendarFile } from '../../../domain/reminders/buildCalendarFile';
import { buildNextReminder } from '../../../domain/reminders/repeats';
import { buildBike } from '../../support/buildBike';
import { buildReminder } from '../../support/buildReminder';
import { createLocalization } from '../../support/createLocalization';

const localization = createLocalization();
const EXPORT_TIME = new Date('2027-01-08T10:15:30.500Z');
const LATER_TIME = new Date('2027-02-01T08:00:00Z');
const titles = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80, size: 'max' });

function buildText(fields, now = EXPORT_TIME) {
  const reminder = buildReminder({ dueDate: '2027-03-15', ...fields });
  return buildCalendarFile({ reminder, bike: buildBike(), now }, localization).text;
}

const parseEvent = (text) =>
  new ICAL.Event(ICAL.Component.fromString(text).getFirstSubcomponent('vevent'));

test('case 11: an independent parser reads the same title', () => {
  const title = 'Kette, Bremsen; prüfen';

  expect(parseEvent(buildText({ title })).summary).toBe(title);
});

test('case 11: the event lasts all of the due date', () => {
  const { startDate, endDate } = parseEvent(buildText({ dueDate: '2027-12-31' }));

  expect([startDate, endDate].map(String)).toEqual(['2027-12-31', '2028-01-01']);
});

test('case 11: DTSTAMP is the time of the export', () => {
  const stamp = parseEvent(buildText()).component.getFirstPropertyValue('dtstamp');

  expect(String(stamp)).toBe('2027-01-08T10:15:30Z');
});

test('case 11: the UID survives an edit', () => {
  const editedText = buildText({ title: 'Renamed', dueDate: '2027-06-01' }, LATER_TIME);

  expect([buildText(), editedText].map((text) => parseEvent(text).uid)).toEqual([
    'pads@headbadge',
    'pads@headbadge',
  ]);
});

test('a repeat has the UID of the first reminder, so a calendar does not get two series', () => {
  const reminder = buildReminder({ dueDate: '2027-03-15', repeatMonths: 6 });
  const nextReminder = buildNextReminder(reminder, {});

  expect(parseEvent(buildText(nextReminder)).uid).toBe('pads@headbadge');
});

test('a later export has a higher sequence number', () => {
  expect(parseEvent(buildText({}, LATER_TIME)).sequence).toBeGreaterThan(
    parseEvent(buildText()).sequence,
  );
});

test('any title is read back unchanged', () => {
  fc.assert(fc.property(titles, (title) => parseEvent(buildText({ title })).summary === title));
});

test('no line exceeds 75 bytes', () => {
  fc.assert(
    fc.property(titles, (title) =>
      buildText({ title })
        .split('\r\n')
        .every((line) => Buffer.byteLength(line) <= 75),
    ),
  );
});

test('line breaks and backslashes in a title stay text', () => {
  const title = 'C:\\new\nEND:VEVENT\nBEGIN:VEVENT';

  expect(parseEvent(buildText({ title })).summary).toBe(title);
});

test.each([
  [6, ['2027-03-15', '2027-09-15', '2028-03-15']],
  [24, ['2027-03-31', '2029-03-31', '2031-03-31']],
  [1, ['2027-01-31', '2027-02-28', '2027-03-31']],
  [1, ['2027-01-30', '2027-02-28', '2027-03-30']],
  [6, ['2027-01-30', '2027-07-30', '2028-01-30']],
  [24, ['2028-02-29', '2030-02-28', '2032-02-29']],
])('a repeat of %i months falls on %j', (repeatMonths, expectedDates) => {
  const occurrences = parseEvent(buildText({ dueDate: expectedDates[0], repeatMonths })).iterator();

  expect(expectedDates.map(() => String(occurrences.next()))).toEqual(expectedDates);
});

test.each([29, 30, 31])('a repeat that February shortened returns to day %i', (repeatDay) => {
  const occurrences = parseEvent(
    buildText({ dueDate: '2027-02-28', repeatMonths: 1, repeatDay }),
  ).iterator();

  expect([String(occurrences.next()), String(occurrences.next())]).toEqual([
    '2027-02-28',
    `2027-03-${repeatDay}`,
  ]);
});

test.each([0, 1, 30])('the alarm is at 09:00, %i days ahead', (leadDays) => {
  const alarm = parseEvent(buildText({ leadDays })).component.getFirstSubcomponent('valarm');

  expect(alarm.getFirstPropertyValue('trigger').toSeconds() / 3600).toBe(9 - leadDays * 24);
});

test('a reminder without a notification has no alarm', () => {
  expect(buildText({ notify: false })).not.toContain('VALARM');
});
