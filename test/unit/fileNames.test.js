import fc from 'fast-check';
import { buildFileName } from '../../domain/fileNames';

test.each([
  [['Riese & Müller', 'Rechnung 03/2026'], 'Riese & Müller - Rechnung 03 2026.pdf'],
  [['../../secret'], 'secret.pdf'],
  [['???', null], 'Headbadge.pdf'],
])('%j is shared as %s', (nameParts, expectedName) => {
  expect(buildFileName(nameParts, 'pdf')).toBe(expectedName);
});

test('any text gives one visible path segment that a file system accepts', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'binary', maxLength: 200, size: 'max' })),
      (nameParts) => {
        const fileName = buildFileName(nameParts, 'pdf');
        expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/s);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    ),
  );
});
