const DOSSIER_TYPES = [
  'photos',
  'documents',
  'services',
  'reminders',
  'notes',
  'checklists',
  'parking',
  'incidents',
];

/** Resolves to `{ bike, items }` plus the bike's records of each type that reports print. */
export async function readDossier(store, bikeId) {
  const dossier = { bike: (await store.getAll('bikes')).find((bike) => bike.id === bikeId) };
  for (const type of DOSSIER_TYPES) {
    dossier[type] = (await store.getAll(type)).filter((record) => record.bikeId === bikeId);
  }
  const checklistIds = new Set(dossier.checklists.map((checklist) => checklist.id));
  const items = (await store.getAll('items')).filter((item) => checklistIds.has(item.checklistId));
  return { ...dossier, items };
}
