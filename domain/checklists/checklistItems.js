import { CHECKLIST_TEMPLATES } from '../../constants/checklistTemplates';

export const sortItems = (items) => [...items].sort((left, right) => left.order - right.order);

export const getNextOrder = (items) => (sortItems(items).at(-1)?.order ?? -1) + 1;

/**
 * Moves the item `itemId` by `offset` positions, and returns the items whose `order` changes.
 * All are renumbered, because imported and restored items can share an `order`.
 */
export function moveItem(items, itemId, offset) {
  const sortedItems = sortItems(items);
  const index = sortedItems.findIndex((item) => item.id === itemId);
  if (index === -1) return [];
  const [movedItem] = sortedItems.splice(index, 1);
  sortedItems.splice(Math.max(0, index + offset), 0, movedItem);
  return sortedItems.flatMap((item, order) => (item.order === order ? [] : { ...item, order }));
}

export function summarizeItems(items) {
  const doneCount = items.filter((item) => item.done).length;
  const total = items.length;
  return { doneCount, total, progress: total === 0 ? 0 : doneCount / total };
}

/** Returns the `{ kind, title, texts }` of a new checklist, in the language of `t`. */
export const translateTemplate = (kind, t) => ({
  kind,
  title: t(`checklists.templates.${kind}.title`),
  texts: CHECKLIST_TEMPLATES[kind].itemKeys.map((itemKey) =>
    t(`checklists.templates.${kind}.items.${itemKey}`),
  ),
});
