import { bikeSchema } from './schemas/bike';
import { checklistItemSchema, checklistSchema } from './schemas/checklist';
import { documentSchema, listDocumentPages, scannedTextSchema } from './schemas/document';
import { incidentSchema } from './schemas/incident';
import { noteSchema } from './schemas/note';
import { parkingSpotSchema } from './schemas/parkingSpot';
import { photoSchema } from './schemas/photo';
import { reminderSchema } from './schemas/reminder';
import { odometerReadingSchema, serviceEntrySchema } from './schemas/serviceEntry';

function defineRecordType(schema, { keyField = 'id', listFilePaths = () => [] } = {}) {
  return { schema, keyField, listFilePaths };
}

export const RECORD_TYPES = {
  bikes: defineRecordType(bikeSchema),
  photos: defineRecordType(photoSchema, { listFilePaths: (photo) => [photo.fileUri] }),
  documents: defineRecordType(documentSchema, {
    listFilePaths: (document) => listDocumentPages(document).map((page) => page.fileUri),
  }),
  scannedTexts: defineRecordType(scannedTextSchema),
  services: defineRecordType(serviceEntrySchema),
  readings: defineRecordType(odometerReadingSchema),
  reminders: defineRecordType(reminderSchema),
  notes: defineRecordType(noteSchema),
  checklists: defineRecordType(checklistSchema),
  items: defineRecordType(checklistItemSchema),
  parking: defineRecordType(parkingSpotSchema, { keyField: 'bikeId' }),
  incidents: defineRecordType(incidentSchema),
};

export const BIKE_CHILD_TYPES = Object.keys(RECORD_TYPES).filter(
  (type) => 'bikeId' in RECORD_TYPES[type].schema.shape,
);
