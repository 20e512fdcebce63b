import { RECORD_TYPES } from '../../domain/recordTypes';
import { listReferencedPaths } from '../../storage/unreferencedFiles';

const TIMESTAMP = '2026-03-01T09:30:00.000Z';
const bikeId = 'commuter';
const bikeFields = { kind: 'bike', currency: 'EUR', status: 'active', createdAt: TIMESTAMP };
const buildFileUri = (digit, extension) =>
  `attachments/00000000-0000-4000-8000-00000000000${digit}.${extension}`;

/** Two bikes. The first has a record of every type, and every kind of link between records. */
export const COMPLETE_GARAGE = {
  bikes: [
    {
      ...bikeFields,
      id: bikeId,
      name: 'Commuter',
      brand: 'Riese & Müller',
      purchasePrice: 3299.9,
      odometerKm: 1609.344,
      coverPhotoId: 'side',
    },
    { ...bikeFields, id: 'gravel', name: 'Gravel', salePrice: 900, saleCurrency: 'CHF' },
  ],
  photos: [
    {
      id: 'side',
      bikeId,
      fileUri: buildFileUri(1, 'jpg'),
      caption: 'Links 🚲',
      takenAt: TIMESTAMP,
    },
    { id: 'trail', bikeId: 'gravel', fileUri: buildFileUri(2, 'jpg'), takenAt: TIMESTAMP },
  ],
  documents: [
    {
      id: 'invoice',
      bikeId,
      category: 'invoice',
      title: 'Rechnung "2026/17"',
      fileUri: buildFileUri(3, 'jpg'),
      mimeType: 'image/jpeg',
      extraPages: [{ fileUri: buildFileUri(4, 'jpg'), mimeType: 'image/jpeg' }],
    },
  ],
  scannedTexts: [{ id: 'invoice', bikeId, ocrText: 'Summe\n49,90 €' }],
  services: [
    {
      id: 'chain',
      bikeId,
      date: '2026-02-01',
      type: 'chain',
      cost: 49.9,
      currency: 'EUR',
      documentId: 'invoice',
    },
  ],
  readings: [{ id: 'march', bikeId, date: '2026-03-01', odometerKm: 1609.344 }],
  reminders: [
    {
      id: 'pads',
      bikeId,
      title: 'Brake pads',
      dueDate: '2099-05-10',
      notify: true,
      leadDays: 2,
      state: 'open',
    },
  ],
  notes: [{ id: 'policy', bikeId, kind: 'insurance', fields: { insurer: 'Nordrad' } }],
  checklists: [{ id: 'tour', bikeId, kind: 'custom', title: 'Tour' }],
  items: [{ id: 'pump', checklistId: 'tour', text: 'Pump', done: true, order: 0 }],
  parking: [{ bikeId, lat: 52.52, lng: 13.405, note: 'Level 2', savedAt: TIMESTAMP }],
  incidents: [
    {
      id: 'dent',
      bikeId,
      kind: 'damage',
      occurredAt: TIMESTAMP,
      place: 'Station',
      description: 'Dented mudguard',
      photoIds: ['side'],
    },
  ],
};

const buildBinaryContent = (path) => Buffer.concat([Buffer.from([0, 255, 254]), Buffer.from(path)]);

/** Commits `garage` ({ type: records }), with a file of `getContent(path)` for each fileUri. */
export function saveGarage({ store, files }, garage, getContent = buildBinaryContent) {
  return store.runTransaction(async (transaction) => {
    for (const [type, records] of Object.entries(garage)) {
      for (const record of records) {
        for (const path of listReferencedPaths(type, [await transaction.put(type, record)])) {
          const base64 = Buffer.from(getContent(path)).toString('base64');
          const uri = await files.writeTemporaryFile('picked', base64, 'base64');
          await transaction.addFile(uri, path);
          await files.removeTemporaryFile(uri);
        }
      }
    }
  });
}

/** Returns { type: records }, each fileUri replaced by its file's base64. Rejects if one is lost. */
export async function readGarage({ store, files }) {
  const garage = {};
  for (const type of Object.keys(RECORD_TYPES)) {
    const records = await store.getAll(type);
    let json = JSON.stringify(records);
    for (const path of listReferencedPaths(type, records)) {
      json = json.replaceAll(path, await files.readBase64(await files.resolveUri(path)));
    }
    garage[type] = JSON.parse(json);
  }
  // A backup carries no stamp for scanned text, only its document's.
  const scannedTexts = garage.scannedTexts.map(({ id, ocrText }) => ({ id, ocrText }));
  return { ...garage, scannedTexts };
}
