export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const getMean = (values) => sum(values) / values.length;

/** `fraction` runs from 0 (the minimum) to 1 (the maximum). */
export function getQuantile(values, fraction) {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.round(fraction * (sortedValues.length - 1))];
}

export const getMedian = (values) => getQuantile(values, 0.5);

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Returns undefined for no `items`. */
export function getWeightedMedian(items, getValue, getWeight) {
  const entries = items
    .map((item) => ({ value: getValue(item), weight: getWeight(item) }))
    .sort((left, right) => left.value - right.value);
  let remainingWeight = sum(entries.map(({ weight }) => weight)) / 2;
  return entries.find(({ weight }) => (remainingWeight -= weight) <= 0)?.value;
}

/** Returns the first of `items` with the highest score, or undefined for none. */
export function maxBy(items, getScore) {
  let bestItem;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
