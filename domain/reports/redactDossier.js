import { containsWords } from '../containsWords';
import { foldText } from '../text';

const PUBLIC_CATEGORIES = ['invoice', 'receipt', 'warranty', 'manual', 'other'];
const CONTRACT_NOTE_FIELDS = [
  'insurer',
  'provider',
  'employer',
  'organisation',
  'policyNumber',
  'contractNumber',
  'memberNumber',
  'customerNumber',
];
// A shorter value, such as "AXA", would match inside unrelated words.
const MIN_SUBSTRING_LENGTH = 4;

const isPublicDocument = (document) => PUBLIC_CATEGORIES.includes(document.category);

const foldValues = (values) =>
  [...new Set(values.map((value) => foldText(value || '').trim()))].filter(Boolean);

const listWithheldValues = ({ bike, documents, incidents, notes }, options) =>
  foldValues([
    !options.seller && bike.seller,
    !options.keyNumber && bike.keyNumber,
    ...documents.map((document) => !isPublicDocument(document) && document.vendor),
    ...incidents.map((incident) => incident.policeRef),
    ...notes.flatMap((note) => CONTRACT_NOTE_FIELDS.map((field) => note.fields[field])),
  ]);

/** Returns `label`, or null if it quotes one of `foldedValues`. */
function redactLabel(label, foldedValues) {
  const foldedLabel = foldText(label ?? '');
  const isQuoted = (value) =>
    foldedLabel.includes(value) &&
    (value.length >= MIN_SUBSTRING_LENGTH || containsWords(foldedLabel, value));
  return foldedValues.some(isQuoted) ? null : label;
}

function redactDocument(document, withheldValues, options) {
  const values = [...withheldValues, ...foldValues([!options.seller && document.vendor])];
  return {
    ...document,
    title: redactLabel(document.title, values),
    vendor: redactLabel(document.vendor, values),
  };
}

/**
 * Prepares `dossier` for a buyer. It drops insurance and leasing documents, and each name, title or
 * caption that quotes a contract, a police reference, or a `seller` or `keyNumber` whose option is off.
 */
export function redactDossier(dossier, options) {
  const withheldValues = listWithheldValues(dossier, options);
  // The workshop vouches for a service, so it is named even if it also sold the bike.
  const workshopValues = listWithheldValues(dossier, { ...options, seller: true });
  const redactField = (record, field, values = withheldValues) => ({
    ...record,
    [field]: redactLabel(record[field], values),
  });
  return {
    ...dossier,
    bike: redactField(dossier.bike, 'seller'),
    services: dossier.services.map((service) => redactField(service, 'workshop', workshopValues)),
    documents: dossier.documents
      .filter(isPublicDocument)
      .map((document) => redactDocument(document, withheldValues, options)),
    photos: dossier.photos.map((photo) => redactField(photo, 'caption')),
    reminders: dossier.reminders.map((reminder) => redactField(reminder, 'title')),
  };
}
