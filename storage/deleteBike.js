import { BIKE_CHILD_TYPES } from '../domain/recordTypes';
import { collectIds } from './parentLinks';

/** Removes the bike and all its records. The store removes their files after the commit. */
export async function deleteBike(transaction, bikeId) {
  const checklistIds = collectIds(await transaction.getByBike('checklists', bikeId));
  await transaction.removeWhere('items', (item) => checklistIds.has(item.checklistId));
  for (const type of BIKE_CHILD_TYPES) {
    await transaction.removeWhere(type, (record) => record.bikeId === bikeId);
  }
  await transaction.remove('bikes', bikeId);
}
