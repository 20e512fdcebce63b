import fc from 'fast-check';
import { limitSize } from '../../../domain/attachments/limitSize';

const length = fc.integer({ min: 1, max: 20_000 });

test('each side is at least one pixel, within its limit, and never enlarged', () => {
  fc.assert(
    fc.property(length, length, length, length, (width, height, maxWidth, maxHeight) => {
      const size = limitSize({ width, height }, { maxWidth, maxHeight });

      expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(1);
      expect(size.width).toBeLessThanOrEqual(Math.min(width, maxWidth));
      expect(size.height).toBeLessThanOrEqual(Math.min(height, maxHeight));
    }),
  );
});

test('maxShortSide limits the height of a wide image', () => {
  const size = limitSize({ width: 4032, height: 3024 }, { maxShortSide: 2400 });
  expect(size).toEqual({ width: 3200, height: 2400 });
});
