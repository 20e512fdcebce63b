// Plausibility hints. Each is `{ code, values? }` or null, and none blocks saving.
import { getYear } from '../dates';
import { normalizeFrameNumber } from './frameNumber';

const MIN_YEAR = 1900;
const FRAME_NUMBER_LENGTH = { min: 5, max: 30 };

function getYearHint(year, today) {
  const maxYear = getYear(today) + 1;
  const isPlausible = year === null || (year >= MIN_YEAR && year <= maxYear);
  return isPlausible ? null : { code: 'unusualYear', values: { min: MIN_YEAR, max: maxYear } };
}

function getFrameNumberHint(frameNumber, otherBikes) {
  if (!frameNumber) return null;
  const key = normalizeFrameNumber(frameNumber);
  const duplicate = otherBikes.find(
    (bike) => bike.frameNumber && normalizeFrameNumber(bike.frameNumber) === key,
  );
  if (duplicate) return { code: 'duplicateFrameNumber', values: { name: duplicate.name } };
  if (
    frameNumber.length < FRAME_NUMBER_LENGTH.min ||
    frameNumber.length > FRAME_NUMBER_LENGTH.max
  ) {
    return { code: 'frameNumberLength', values: FRAME_NUMBER_LENGTH };
  }
  return /^[\p{L}\d-]+$/u.test(frameNumber) ? null : { code: 'frameNumberCharacters' };
}

const getPriceHint = (price) => (price < 0 ? { code: 'negativePrice' } : null);

export const HINTED_FIELDS = ['year', 'frameNumber', 'purchaseDate', 'purchasePrice', 'salePrice'];

/** Returns the hint for each of HINTED_FIELDS. */
export function getBikeHints(bike, { today, otherBikes }) {
  return {
    year: getYearHint(bike.year, today),
    frameNumber: getFrameNumberHint(bike.frameNumber, otherBikes),
    purchaseDate:
      bike.purchaseDate && bike.purchaseDate > today ? { code: 'futurePurchase' } : null,
    purchasePrice: getPriceHint(bike.purchasePrice),
    salePrice: getPriceHint(bike.salePrice),
  };
}
