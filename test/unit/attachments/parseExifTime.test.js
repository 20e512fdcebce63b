import fc from 'fast-check';
import { parseExifTime } from '../../../domain/attachments/parseExifTime';
import { timestamp } from '../../../domain/schemas/fields';

test('a time without an offset is local', () => {
  const expected = new Date(2024, 2, 14, 23, 50, 1).toISOString();
  expect(parseExifTime({ DateTimeOriginal: '2024:03:14 23:50:01' })).toBe(expected);
});

test.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  ', '2023:02:30 10:00:00'])(
  'DateTimeOriginal %j gives null',
  (DateTimeOriginal) => {
    expect(parseExifTime({ DateTimeOriginal })).toBeNull();
  },
);

test('any digits give null or a timestamp that a photo can store', () => {
  const exif = fc.record({
    DateTimeOriginal: fc.stringMatching(/^\d{4}:[01]\d:[0-3]\d [0-2]\d:[0-6]\d:[0-6]\d$/),
    OffsetTimeOriginal: fc.stringMatching(/^[+-]\d\d:\d\d$/),
  });
  fc.assert(
    fc.property(exif, (tags) => {
      expect(timestamp.nullable().safeParse(parseExifTime(tags)).success).toBe(true);
    }),
  );
});
