import { convertFromKm, convertToKm } from '../distance';

export const MAX_SCALE_BAR_WIDTH_PX = 90;

/** Returns the longest bar that fits and is 1, 2 or 5 times a power of ten in `unit`. */
export function getScaleBar(pixelsPerKm, unit) {
  const maxDistance = convertFromKm(MAX_SCALE_BAR_WIDTH_PX / pixelsPerKm, unit);
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance = magnitude * [5, 2, 1].find((factor) => factor * magnitude <= maxDistance);
  return { label: `${distance} ${unit}`, width: convertToKm(distance, unit) * pixelsPerKm };
}
