// Garages for the report tests. Each is `{ type: records }` around one bike.
import { RECORD_TYPES } from '../../domain/recordTypes';
import { addDays } from '../../domain/dates';
import { SERVICE_TYPES } from '../../domain/schemas/serviceEntry';

const TIMESTAMP = '2026-03-01T09:30:00';
const BIKE_ID = 'bikes-0';

const getDefaultFields = (id) => ({
  bikes: {
    name: 'Commuter',
    kind: 'ebike',
    currency: 'EUR',
    status: 'active',
    createdAt: TIMESTAMP,
  },
  photos: { fileUri: `${id}.jpg`, takenAt: TIMESTAMP },
  documents: {
    category: 'invoice',
    title: 'Purchase invoice',
    fileUri: `${id}.jpg`,
    mimeType: 'image/jpeg',
  },
  services: { date: '2026-02-01', type: 'chain' },
  reminders: { notify: false, leadDays: 0, state: 'open' },
  checklists: { kind: 'custom' },
  items: { checklistId: 'checklists-0', done: false, order: 0 },
  parking: { savedAt: TIMESTAMP },
  incidents: { kind: 'theft', occurredAt: TIMESTAMP, place: '', description: '', photoIds: [] },
});

/** Completes partial records. The id of each is its type and index, such as 'photos-0'. */
export function buildGarage({ bike = {}, ...partialRecords } = {}) {
  const recordsByType = { bikes: [bike], ...partialRecords };
  const completeRecord = (type, fields, index) => {
    const id = `${type}-${index}`;
    return RECORD_TYPES[type].schema.parse({
      id,
      bikeId: BIKE_ID,
      ...getDefaultFields(id)[type],
      ...fields,
    });
  };
  return Object.fromEntries(
    Object.keys(RECORD_TYPES).map((type) => [
      type,
      (recordsByType[type] ?? []).map((fields, index) => completeRecord(type, fields, index)),
    ]),
  );
}

export const buildList = (length, buildItem) =>
  Array.from({ length }, (_value, index) => buildItem(index));

/** Every private value starts with "PRIVATE-". */
export const MARKED_GARAGE = buildGarage({
  bike: {
    frameNumber: 'GZ61204733',
    purchasePrice: 3299,
    seller: 'PRIVATE-seller',
    keyNumber: 'PRIVATE-keyNumber',
    lock: 'PRIVATE-lock',
    customFields: [{ label: 'PRIVATE-customLabel', value: 'PRIVATE-customValue' }],
  },
  photos: [{ subject: 'lock', caption: 'PRIVATE-lockPhoto' }],
  services: [{ notes: 'PRIVATE-serviceNotes' }],
  documents: [
    { amount: 3299, vendor: 'PRIVATE-vendor', notes: 'PRIVATE-documentNotes' },
    { category: 'insurance', title: 'PRIVATE-insuranceDocument' },
    { category: 'leasing', title: 'PRIVATE-leasingDocument' },
  ],
  reminders: [{ title: 'PRIVATE-reminder' }],
  notes: [
    { kind: 'insurance', fields: { insurer: 'PRIVATE-insurer', policyNumber: 'PRIVATE-policy' } },
    { kind: 'leasing', fields: { provider: 'PRIVATE-leasing' } },
    { kind: 'contact', fields: { name: 'PRIVATE-contact' } },
    { kind: 'membership', fields: { memberNumber: 'PRIVATE-membership' } },
    { kind: 'assistance', fields: { provider: 'PRIVATE-assistance' } },
  ],
  checklists: [{ title: 'PRIVATE-checklist' }],
  items: [{ text: 'PRIVATE-item' }],
  parking: [{ note: 'PRIVATE-parking' }],
  incidents: [
    {
      place: 'PRIVATE-place',
      description: 'PRIVATE-description',
      policeRef: 'PRIVATE-policeRef',
      policeStation: 'PRIVATE-policeStation',
      lock: 'PRIVATE-lockUsed',
      lockedTo: 'PRIVATE-lockedTo',
      ownerName: 'PRIVATE-ownerName',
      ownerPhone: 'PRIVATE-ownerPhone',
      ownerEmail: 'PRIVATE-ownerEmail',
      ownerAddress: 'PRIVATE-ownerAddress',
    },
  ],
});

/** Lists the distinct names after "PRIVATE-" in `text`, sorted. */
export const listMarkers = (text) => [...new Set(text.match(/(?<=PRIVATE-)[a-zA-Z]+/g))].sort();

export const LONG_NOTE_WORDS = buildList(3000, (index) => `word${index}`);
const LONG_NOTE = LONG_NOTE_WORDS.map(
  (word, index) => word + (index % 170 === 169 ? '\n\n' : ' '),
).join('');

/** 200 services, one with a note of several pages. */
export const LARGE_GARAGE = buildGarage({
  bike: { frameNumber: 'GZ61204733', odometerKm: 40_000 },
  services: buildList(200, (index) => ({
    date: addDays('2012-01-01', index * 25),
    type: SERVICE_TYPES[index % SERVICE_TYPES.length],
    odometerKm: index * 200,
    cost: 20 + index,
    workshop: `Workshop${index}`,
    notes: index === 150 ? LONG_NOTE : `Note${index}`,
  })),
});

const UNBROKEN_TEXT = 'W'.repeat(500);
const MIXED_SCRIPT_TEXT = '自転車の記録 🚲👩‍🔧 دراجة هوائية велосипед '.repeat(11);
const MANY_LINES_TEXT = 'line\n'.repeat(150);

/** Text at the length limit, without spaces, in other scripts, or with many line breaks. */
export const EXTREME_TEXT_GARAGE = buildGarage({
  bike: {
    name: `Commuter ${'W'.repeat(490)}`,
    brand: UNBROKEN_TEXT,
    model: MIXED_SCRIPT_TEXT,
    colour: UNBROKEN_TEXT,
    frameNumber: UNBROKEN_TEXT,
    purchasePrice: 999_999_999.99,
    marks: MANY_LINES_TEXT,
    customFields: [{ label: UNBROKEN_TEXT, value: 'short' }],
  },
  photos: [{ caption: UNBROKEN_TEXT }, { caption: MIXED_SCRIPT_TEXT }],
  services: [
    {
      workshop: 'a\n'.repeat(100),
      cost: 999_999_999,
      odometerKm: 9_999_999,
      notes: UNBROKEN_TEXT.repeat(10),
    },
  ],
  documents: [
    { title: UNBROKEN_TEXT, vendor: MIXED_SCRIPT_TEXT, notes: MIXED_SCRIPT_TEXT.repeat(20) },
  ],
  reminders: [{ title: UNBROKEN_TEXT }],
  notes: [{ kind: 'insurance', fields: { [UNBROKEN_TEXT]: MANY_LINES_TEXT } }],
  checklists: [{ title: UNBROKEN_TEXT }],
  items: [{ text: UNBROKEN_TEXT }, { text: MIXED_SCRIPT_TEXT }],
  parking: [{ note: `first${'\n'.repeat(5000)}last` }],
  incidents: [
    { place: MANY_LINES_TEXT, description: UNBROKEN_TEXT.repeat(10), photoIds: ['photos-0'] },
  ],
});
