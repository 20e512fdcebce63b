import { joinParts } from '../text';

const NO_FIELDS = { lat: null, lng: null, accuracyM: null, note: null };
// Five decimals of a degree are about a metre.
const COORDINATE_DECIMALS = 5;
const FEET_PER_METRE = 3.28084;

export const hasCoordinates = (spot) => spot.lat !== null && spot.lng !== null;

/**
 * Builds the spot that replaces `previousSpot` from `fields`, a fix or a note. Nothing of the
 * previous spot carries over, unless it was saved after `startedAt`: a note that was typed while
 * the fix was pending describes the same place.
 */
export function buildNewSpot({ bikeId, fields, previousSpot, startedAt, savedAt }) {
  const isSamePlace = previousSpot?.savedAt > startedAt && previousSpot.savedAt <= savedAt;
  return { ...(isSamePlace ? previousSpot : NO_FIELDS), ...fields, bikeId, savedAt };
}

/** Uses decimal points in every language, because that is what maps apps accept when pasted. */
export const formatCoordinates = ({ lat, lng }, separator = ', ') =>
  [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS)).join(separator);

/** Returns `{ value, symbol }`: metres beside the distance `unit` km, feet beside mi. */
export const convertAccuracy = (accuracyM, unit) =>
  unit === 'mi'
    ? { value: Math.ceil(accuracyM * FEET_PER_METRE), symbol: 'ft' }
    : { value: Math.ceil(accuracyM), symbol: 'm' };

/** Android lets the user's own maps app handle a geo: URL. iOS has no such scheme. */
export function buildMapsUrl(spot, { pinLabel, operatingSystem }) {
  const coordinates = formatCoordinates(spot, ',');
  return operatingSystem === 'android'
    ? `geo:${coordinates}?q=${coordinates}`
    : `https://maps.apple.com/?ll=${coordinates}&q=${encodeURIComponent(pinLabel)}`;
}

/** The spot's note, then its coordinates on a line of their own. */
export const describeParkingSpot = (spot) =>
  joinParts([spot.note, hasCoordinates(spot) && formatCoordinates(spot)], '\n');
