// What the Transfer Dossier may show. A record type, field or category that is not listed here
// never reaches it. Each list but `always` applies only if the option of its name is on.
import { redactDossier } from './redactDossier';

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

// A photo of the lock often shows its key or key number.
const PHOTO_SUBJECTS = {
  always: [null, 'side', 'frameNumber', 'battery', 'marks', 'damage'],
  keyNumber: ['lock'],
};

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

function selectPhotos({ bike, photos, incidents }, options) {
  const allowedSubjects = listAllowed(PHOTO_SUBJECTS, options);
  const incidentPhotoIds = new Set(incidents.flatMap((incident) => incident.photoIds));
  // An incident's untagged photo may show a police slip. The cover is preselected for every incident.
  const isEvidence = ({ id, subject }) =>
    subject === null && incidentPhotoIds.has(id) && id !== bike.coverPhotoId;
  return photos.filter((photo) => allowedSubjects.includes(photo.subject) && !isEvidence(photo));
}

export function selectTransferRecords(dossier, options) {
  const redactedDossier = redactDossier(dossier, options);
  const { bike, services, documents } = redactedDossier;
  const photos = selectPhotos(redactedDossier, options);
  return {
    bike: keepAllowedFields(bike, BIKE_FIELDS, options),
    services: services.map((service) => keepAllowedFields(service, SERVICE_FIELDS, options)),
    documents: documents.map((document) => keepAllowedFields(document, DOCUMENT_FIELDS, options)),
    photos: photos.map((photo) => keepAllowedFields(photo, PHOTO_FIELDS, options)),
  };
}
