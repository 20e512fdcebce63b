import { groupBy, memoizeByIdentity } from '../collections';
import { getYear } from '../dates';
import { matchesAllTerms, parseSearchTerms, toSearchText } from '../search';
import { SERVICE_TYPES } from '../schemas/serviceEntry';
import { foldText, joinParts } from '../text';

/** Flattens sorted `services` into list items: each year's heading, then its entries. */
export function listServiceItems(services) {
  return [...groupBy(services, (service) => getYear(service.date))].flatMap(([year, group]) => [
    { key: `year-${year}`, kind: 'year', year, services: group },
    ...group.map((service, index) => ({
      key: `service-${service.id}`,
      kind: 'service',
      service,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  ]);
}

const getSearchText = memoizeByIdentity((service) =>
  toSearchText(joinParts([getYear(service.date), service.workshop, service.notes])),
);

/** Matches `query` against each entry's type as translated by `t`, year, workshop and notes. */
export function searchServices(services, query, t) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return services;
  const typeTexts = new Map(
    SERVICE_TYPES.map((type) => [type, toSearchText(t(`common.serviceTypes.${type}`))]),
  );
  return services.filter((service) =>
    matchesAllTerms(`${typeTexts.get(service.type)}\n${getSearchText(service)}`, terms),
  );
}

/** Returns each workshop of `services` once, in its most frequent spelling, most used first. */
export function listWorkshops(services) {
  const spellings = [...groupBy(services, (service) => service.workshop)]
    .filter(([workshop]) => workshop)
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([workshop]) => workshop);
  return [...groupBy(spellings, foldText).values()].map(([workshop]) => workshop);
}
