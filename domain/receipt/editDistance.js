/** Returns the Levenshtein distance between two short strings. */
export function getEditDistance(left, right) {
  const distances = Array.from({ length: right.length + 1 }, (_, index) => index);
  for (let row = 1; row <= left.length; row++) {
    let diagonal = distances[0];
    distances[0] = row;
    for (let column = 1; column <= right.length; column++) {
      const substitution = diagonal + (left[row - 1] === right[column - 1] ? 0 : 1);
      diagonal = distances[column];
      distances[column] = Math.min(substitution, diagonal + 1, distances[column - 1] + 1);
    }
  }
  return distances[right.length];
}

/** Returns 1 for equal strings and 0 for strings with nothing in common. */
export const getSimilarity = (left, right) =>
  1 - getEditDistance(left, right) / Math.max(left.length, right.length, 1);
