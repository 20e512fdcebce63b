import { getNextOrder, moveItem, sortItems } from '../domain/checklists/checklistItems';
import { groupBy, memoizeByIdentity } from '../domain/collections';
import { createId, useBikeRecords, useRecord, useRecords, useTransaction } from './records.service';
import { showSuccessToast, showUndoToast } from './toast.service';

const NO_ITEMS = [];

const indexByChecklistId = memoizeByIdentity((items) =>
  groupBy(sortItems(items), (item) => item.checklistId),
);
const selectItems = (items, checklistId) => indexByChecklistId(items).get(checklistId) ?? NO_ITEMS;
const readItems = async (transaction, checklistId) =>
  selectItems(await transaction.getAll('items'), checklistId);

export const useChecklists = (bikeId) => useBikeRecords('checklists', bikeId);

export const useChecklist = (checklistId) => useRecord('checklists', checklistId);

/** The checklist's items, in order. */
export function useChecklistItems(checklistId) {
  const items = useRecords('items');
  return items && selectItems(items, checklistId);
}

async function addItem(transaction, { checklistId, text }) {
  const order = getNextOrder(await readItems(transaction, checklistId));
  await transaction.put('items', { id: createId(), checklistId, text, done: false, order });
}

async function createChecklist(transaction, { texts, ...fields }) {
  const checklist = await transaction.put('checklists', { id: createId(), ...fields });
  for (const text of texts) await addItem(transaction, { checklistId: checklist.id, text });
  return checklist;
}

async function deleteChecklist(transaction, checklistId) {
  await transaction.removeWhere('items', (item) => item.checklistId === checklistId);
  await transaction.remove('checklists', checklistId);
}

// Reads the items afresh, since one can be renamed or deleted before an undo.
async function updateItems(transaction, { itemIds, changes }) {
  for (const item of await transaction.getAll('items')) {
    if (itemIds.includes(item.id)) await transaction.put('items', { ...item, ...changes });
  }
}

export const useCreateChecklist = () => useTransaction(createChecklist);

export const useRenameChecklist = () =>
  useTransaction((transaction, { checklistId, title }) =>
    transaction.update('checklists', checklistId, { title }),
  );

export const useDeleteChecklist = () =>
  useTransaction(deleteChecklist, { onSuccess: () => showSuccessToast('checklists.delete.done') });

export const useAddItem = () => useTransaction(addItem);

export const useUpdateItems = () => useTransaction(updateItems);

export const useMoveItem = () =>
  useTransaction(async (transaction, { item, offset }) => {
    const items = await readItems(transaction, item.checklistId);
    for (const movedItem of moveItem(items, item.id, offset)) {
      await transaction.put('items', movedItem);
    }
  });

export function useDeleteItem() {
  const restoreItem = useTransaction((transaction, item) => transaction.put('items', item));
  return useTransaction((transaction, item) => transaction.remove('items', item.id), {
    onSuccess: (_result, item) =>
      showUndoToast('checklists.item.deleted', () => restoreItem.mutate(item)),
  });
}

export function useUntickItems() {
  const { mutate: changeItems } = useUpdateItems();
  return useTransaction(
    (transaction, itemIds) => updateItems(transaction, { itemIds, changes: { done: false } }),
    {
      onSuccess: (_result, itemIds) =>
        showUndoToast('checklists.unticked', () =>
          changeItems({ itemIds, changes: { done: true } }),
        ),
    },
  );
}
