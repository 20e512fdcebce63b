import { groupBy } from '../collections';
import { getYear } from '../dates';

/**
 * Flattens the `entries` of buildTimeline into list items: each year's heading, then its entries.
 * Undated entries come last in either order, under a heading whose `year` is null.
 */
export function listTimelineItems(entries, { isNewestFirst }) {
  const datedEntries = entries.filter((entry) => entry.date !== null);
  const orderedEntries = [
    ...(isNewestFirst ? datedEntries.reverse() : datedEntries),
    ...entries.filter((entry) => entry.date === null),
  ];
  return [...groupBy(orderedEntries, (entry) => entry.date && getYear(entry.date))].flatMap(
    ([year, group]) => [
      { key: `year-${year}`, kind: 'year', year },
      ...group.map((entry) => ({ key: entry.key, kind: 'entry', entry })),
    ],
  );
}
