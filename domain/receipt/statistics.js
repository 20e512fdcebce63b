export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const getMean = (values) => sum(values) / values.length;

/** `fraction` runs from 0 (the minimum) to 1 (the maximum). */
export function getQuantile(values, fraction) {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}

export const getMedian = (values) => getQuantile(values, 0.5);

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
