/** `groups` is a list of `{ title?, facts: [{ label, value }] }`. Returns null without facts. */
export function buildFactsSection(title, groups) {
  const filledGroups = groups.filter((group) => group.facts.length > 0);
  return filledGroups.length > 0 ? { type: 'facts', title, groups: filledGroups } : null;
}
