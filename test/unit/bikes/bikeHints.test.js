import { getBikeHints } from '../../../domain/bikes/bikeHints';
import { buildBike } from '../../support/buildBike';

function listHintCodes(fields, otherBikes = []) {
  const hints = getBikeHints(buildBike(fields), { today: '2027-01-08', otherBikes });
  return Object.values(hints)
    .filter(Boolean)
    .map((hint) => hint.code);
}

test.each([
  [{ purchaseDate: '2027-01-09' }, 'futurePurchase'],
  [{ year: 1899 }, 'unusualYear'],
  [{ year: 2029 }, 'unusualYear'],
  [{ frameNumber: 'AB12' }, 'frameNumberLength'],
  [{ frameNumber: 'A'.repeat(31) }, 'frameNumberLength'],
  [{ frameNumber: 'AB 12345' }, 'frameNumberCharacters'],
  [{ purchasePrice: -0.01 }, 'negativePrice'],
  [{ salePrice: -1 }, 'negativePrice'],
])('%j gives the hint %s', (fields, expectedCode) => {
  expect(listHintCodes(fields)).toEqual([expectedCode]);
});

test.each([
  {},
  { purchaseDate: '2027-01-08' },
  { year: 1900 },
  { year: 2028 },
  { frameNumber: 'ab-12' },
  { frameNumber: 'A'.repeat(30) },
  { purchasePrice: 0 },
])('%j gives no hint', (fields) => {
  expect(listHintCodes(fields)).toEqual([]);
});

test('a duplicate frame number is found despite case, spaces and look-alikes', () => {
  const otherBike = buildBike({ frameNumber: 'o il szb' });

  expect(listHintCodes({ frameNumber: '011528' }, [otherBike])).toEqual(['duplicateFrameNumber']);
});
