/** Returns a Map of key → items, in first-seen order. Node 20 lacks Map.groupBy. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

export const sumBy = (items, getNumber) =>
  items.reduce((total, item) => total + getNumber(item), 0);

/** Caches `compute` per argument identity. Suits records and their arrays, which are immutable. */
export function memoizeByIdentity(compute) {
  const cache = new WeakMap();
  return (argument) => {
    if (!cache.has(argument)) cache.set(argument, compute(argument));
    return cache.get(argument);
  };
}
