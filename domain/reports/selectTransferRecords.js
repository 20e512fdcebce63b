// What the Transfer Dossier may show. A record type, field or category that is not listed here
// never reaches it. Each list but `always` applies only if the option of its name is on.
import { foldText } from '../text';

const BIKE_FIELDS = {
  always: [
    'name',
    'kind',
    'brand',
    'model',
    'year',
    'colour',
    'frameNumber',
    'frameSize',
    'wheelSize',
    'marks',
    'registrationNumber',
    'motor',
    'batterySerial',
    'batteryCapacityWh',
    'keyCount',
    'odometerKm',
    'purchaseDate',
    'currency',
    'coverPhotoId',
  ],
  price: ['purchasePrice'],
  seller: ['seller'],
  keyNumber: ['keyNumber', 'lock'],
  privateNotes: ['customFields'],
};
const SERVICE_FIELDS = {
  always: ['date', 'odometerKm', 'type', 'workshop', 'cost', 'currency'],
  privateNotes: ['notes'],
};
const DOCUMENT_FIELDS = {
  always: ['category', 'title', 'date'],
  price: ['amount', 'currency'],
  seller: ['vendor'],
  privateNotes: ['notes'],
};
const PHOTO_FIELDS = { always: ['id', 'fileUri', 'caption', 'takenAt', 'subject'] };

const DOCUMENT_CATEGORIES = ['invoice', 'receipt', 'warranty', 'manual', 'other'];
// A photo of the lock often shows its key or key number.
const PHOTO_SUBJECTS = {
  always: [null, 'side', 'frameNumber', 'battery', 'marks', 'damage'],
  keyNumber: ['lock'],
};

const CONTRACT_NOTE_FIELDS = ['insurer', 'policyNumber', 'contractNumber', 'memberNumber'];
// A shorter value would match unrelated titles.
const MIN_WITHHELD_TEXT_LENGTH = 4;

const listAllowed = (listsByOption, options) =>
  Object.entries(listsByOption).flatMap(([option, list]) =>
    option === 'always' || options[option] ? list : [],
  );

function keepAllowedFields(record, fieldsByOption, options) {
  const allowedFields = listAllowed(fieldsByOption, options);
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => [
      field,
      allowedFields.includes(field) ? value : null,
    ]),
  );
}

/** Returns a function that drops a title or caption which quotes a withheld value. */
function createLabelFilter({ bike, incidents, notes }, options) {
  const withheldTexts = [
    !options.seller && bike.seller,
    !options.keyNumber && bike.keyNumber,
    ...incidents.map((incident) => incident.policeRef),
    ...notes.flatMap((note) => CONTRACT_NOTE_FIELDS.map((field) => note.fields[field])),
  ]
    .filter((text) => text && text.length >= MIN_WITHHELD_TEXT_LENGTH)
    .map(foldText);
  return (label) =>
    label && !withheldTexts.some((text) => foldText(label).includes(text)) ? label : null;
}

export function selectTransferRecords(dossier, options) {
  const filterLabel = createLabelFilter(dossier, options);
  const allowedSubjects = listAllowed(PHOTO_SUBJECTS, options);
  return {
    bike: keepAllowedFields(dossier.bike, BIKE_FIELDS, options),
    services: dossier.services.map((service) =>
      keepAllowedFields(service, SERVICE_FIELDS, options),
    ),
    documents: dossier.documents
      .filter((document) => DOCUMENT_CATEGORIES.includes(document.category))
      .map((document) => ({ ...document, title: filterLabel(document.title) }))
      .map((document) => keepAllowedFields(document, DOCUMENT_FIELDS, options)),
    photos: dossier.photos
      .filter((photo) => allowedSubjects.includes(photo.subject))
      .map((photo) => ({ ...photo, caption: filterLabel(photo.caption) }))
      .map((photo) => keepAllowedFields(photo, PHOTO_FIELDS, options)),
  };
}
