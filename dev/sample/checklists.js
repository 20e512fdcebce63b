import { translateTemplate } from '../../domain/checklists/checklistItems';
import { createI18n } from '../../locales/createI18n';

export async function seedChecklists({ transaction, localize }) {
  const { t } = createI18n(localize('en', 'de'));
  const checklists = [
    { bikeId: 'commuter', doneCount: 5, ...translateTemplate('accessories', t) },
    { bikeId: 'commuter', doneCount: 7, ...translateTemplate('trailer', t) },
    {
      bikeId: 'commuter',
      doneCount: 1,
      kind: 'custom',
      title: localize('Weekend by the lake', 'Wochenende am See'),
      texts: localize(
        ['Charger', 'Rain jacket', 'Spare key', 'Picnic blanket'],
        ['Ladegerät', 'Regenjacke', 'Ersatzschlüssel', 'Picknickdecke'],
      ),
    },
    { bikeId: 'gravel', doneCount: 3, ...translateTemplate('transport', t) },
  ];
  for (const { texts, doneCount, ...fields } of checklists) {
    const checklistId = `${fields.bikeId}-${fields.kind}`;
    await transaction.put('checklists', { id: checklistId, ...fields });
    for (const [order, text] of texts.entries()) {
      const id = `${checklistId}-${order}`;
      await transaction.put('items', { id, checklistId, text, done: order < doneCount, order });
    }
  }
}
