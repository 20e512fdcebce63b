import {
  getNextOrder,
  moveItem,
  sortItems,
  summarizeItems,
  translateTemplate,
} from '../../domain/checklists/checklistItems';
import { CHECKLIST_KINDS } from '../../domain/schemas/checklist';
import { createI18n } from '../../locales/createI18n';

const buildItems = (orders) => orders.map((order, index) => ({ id: 'abc'[index], order }));

test.each([
  ['down', [0, 1, 2], 'a', 1, 'bac'],
  ['up', [0, 1, 2], 'c', -1, 'acb'],
  ['past the start', [0, 1, 2], 'a', -1, 'abc'],
  ['past the end', [0, 1, 2], 'c', 1, 'abc'],
  ['among equal orders', [5, 5, 5], 'c', -1, 'acb'],
  ['that was just deleted', [0, 1, 2], 'x', -1, 'abc'],
])('moving an item %s', (_title, orders, itemId, offset, expectedIds) => {
  const items = buildItems(orders);
  const changedItems = moveItem(items, itemId, offset);
  const storedItems = items.map((item) => changedItems.find(({ id }) => id === item.id) ?? item);

  expect(sortItems(storedItems).map((item) => item.id)).toEqual([...expectedIds]);
});

test('a new item goes after the last one, whatever gaps deletions left', () => {
  expect(getNextOrder(buildItems([7, 2]))).toBe(8);
});

test('an empty checklist has no progress', () => {
  expect(summarizeItems([]).progress).toBe(0);
});

test.each(['en', 'de'])('every template has all its texts in language "%s"', (language) => {
  const { t } = createI18n(language);
  const templates = CHECKLIST_KINDS.map((kind) => translateTemplate(kind, t));
  const allTexts = templates.flatMap(({ title, texts }) => [title, ...texts]);

  expect(allTexts.filter((text) => text.startsWith('checklists.'))).toEqual([]);
});
