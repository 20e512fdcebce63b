import fc from 'fast-check';
import { parseTime } from '../../../domain/input/parseTime';

test.each([
  ['14:30', '14:30'],
  ['14.30', '14:30'],
  ['14,30', '14:30'],
  ['1430', '14:30'],
  ['930', '09:30'],
  ['9', '09:00'],
  ['14 Uhr', '14:00'],
  ['14h30', '14:30'],
  [' 2:30 PM ', '14:30'],
  ['2 p.m.', '14:00'],
  ['12:15am', '00:15'],
  ['12 pm', '12:00'],
])('reads "%s" as %s', (text, value) => {
  expect(parseTime(text)).toEqual({ value });
});

test.each(['24:00', '12:60', '14:3', '13 pm', '0 am', 'noon', '-1'])('rejects "%s"', (text) => {
  expect(parseTime(text)).toEqual({ error: 'invalidTime' });
});

test('reads back every time that a locale prints', () => {
  const instants = fc.integer({ min: 0, max: 1439 }).map((minute) => new Date(minute * 60_000));
  fc.assert(
    fc.property(instants, fc.constantFrom('en-US', 'en-GB', 'de-DE'), (instant, locale) => {
      const text = instant.toLocaleTimeString(locale, { timeStyle: 'short', timeZone: 'UTC' });
      expect(parseTime(text)).toEqual({ value: instant.toISOString().slice(11, 16) });
    }),
  );
});
