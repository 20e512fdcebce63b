import { formatCoordinates, hasCoordinates } from '../parking/parkingSpot';
import { joinParts } from '../text';

/** The spot's note, then its coordinates on a line of their own. */
export const describeParkingSpot = (spot) =>
  joinParts([spot.note, hasCoordinates(spot) && formatCoordinates(spot)], '\n');
