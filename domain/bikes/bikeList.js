import { matchesAllTerms, parseSearchTerms, toSearchText } from '../search';
import { compareStrings, joinParts } from '../text';
import { normalizeFrameNumber } from './frameNumber';

const STATUS_RANKS = { active: 0, stolen: 1, sold: 2 };

export const formatBrandAndModel = (bike) => joinParts([bike.brand, bike.model], ' ');

/** Active bikes first, each group in the order they were added. */
export const sortBikes = (bikes) =>
  [...bikes].sort(
    (left, right) =>
      STATUS_RANKS[left.status] - STATUS_RANKS[right.status] ||
      compareStrings(left.createdAt, right.createdAt),
  );

export function searchBikes(bikes, query) {
  const terms = parseSearchTerms(query);
  const serialKey = normalizeFrameNumber(query);
  return bikes.filter((bike) => {
    const description = joinParts([bike.name, bike.brand, bike.model, bike.colour, bike.year], ' ');
    const serials = [bike.frameNumber, bike.registrationNumber, bike.batterySerial].filter(Boolean);
    return (
      matchesAllTerms(toSearchText(description), terms) ||
      (serialKey !== '' &&
        serials.some((serial) => normalizeFrameNumber(serial).includes(serialKey)))
    );
  });
}
