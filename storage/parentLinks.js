import { BIKE_CHILD_TYPES } from '../domain/recordTypes';

/** A record of `type` cannot exist without the `targetType` record that its `field` names. */
export const PARENT_LINKS = [
  ...BIKE_CHILD_TYPES.map((type) => ({ type, field: 'bikeId', targetType: 'bikes' })),
  { type: 'items', field: 'checklistId', targetType: 'checklists' },
];

export const collectIds = (records) => new Set(records.map((record) => record.id));

/** Throws if committing `changes` over `tables` would leave a record without its parent. */
export async function assertParentsExist(tables, changes) {
  for (const { type, field, targetType } of PARENT_LINKS) {
    if (!changes[type] && !changes[targetType]) continue;

    const committedParents = await tables.getAll(targetType);
    const parentIds = collectIds(changes[targetType] ?? committedParents);
    const isParentRemoved = committedParents.some((parent) => !parentIds.has(parent.id));
    const children = changes[type] ?? (isParentRemoved ? await tables.getAll(type) : []);
    const orphan = children.find((child) => !parentIds.has(child[field]));
    if (orphan) {
      throw new Error(
        `A record of type "${type}" has ${field} "${orphan[field]}", which is missing`,
      );
    }
  }
}
