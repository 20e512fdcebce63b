// Uniform garages of any size, for `npm run bench`.
import { BRANDS } from '../../constants/brands';
import { DOCUMENT_CATEGORIES } from '../../domain/schemas/document';
import { SERVICE_TYPES } from '../../domain/schemas/serviceEntry';
import { getAttachmentPath } from '../../storage/paths';
import { renderImage } from './images/renderImage';
import { drawCommuterSide } from './images/scenes';

export const GENERATED_BIKE_COUNTS = { usual: 5, large: 50 };

const RECORD_COUNTS_PER_BIKE = {
  photos: 60,
  documents: 40,
  scannedTexts: 40,
  services: 100,
  reminders: 6,
  parking: 1,
  incidents: 1,
};
const SCANNED_LINE_COUNT = 35;
const WORKSHOPS = ['Radhaus am Markt', 'Speichenwerk', 'Zweirad Süd'];
const PARTS = [
  'Fahrradkette',
  'Bremsbeläge',
  'Schlauch',
  'Reifen',
  'Schaltzug',
  'Kassette',
  'Rücklicht',
  'Sattel',
  'Griffe',
  'Pedale',
  'Ständer',
];

const pickCyclically = (values, index) => values[index % values.length];

const buildScannedText = (documentNumber) =>
  Array.from({ length: SCANNED_LINE_COUNT }, (_, lineIndex) => {
    const part = pickCyclically(PARTS, documentNumber + (lineIndex % 3));
    return `1 ${part} Art.-Nr. ${documentNumber * 100 + lineIndex} 19% MwSt ${lineIndex + 5},90`;
  }).join('\n');

function defineFieldBuilders(bikeIndex, { getDate, getInstant }) {
  return {
    photos: (index, id) => ({
      fileUri: getAttachmentPath(id, 'jpg'),
      takenAt: getInstant(-60 * (index + 1)),
    }),
    documents: (index, id) => ({
      title: `${pickCyclically(PARTS, index)} ${bikeIndex + 1}-${index + 1}`,
      category: pickCyclically(DOCUMENT_CATEGORIES, index),
      vendor: pickCyclically(WORKSHOPS, index),
      date: getDate(-90 * index - bikeIndex),
      amount: 19.9 + index,
      currency: 'EUR',
      fileUri: getAttachmentPath(id, 'jpg'),
      mimeType: 'image/jpeg',
    }),
    scannedTexts: (index, id) => ({
      id: id.replace('scannedTexts', 'documents'),
      ocrText: buildScannedText(bikeIndex * RECORD_COUNTS_PER_BIKE.documents + index),
    }),
    services: (index) => ({
      date: getDate(-36 * (index + 1)),
      type: pickCyclically(SERVICE_TYPES, index),
      odometerKm: 20_000 - 200 * index,
      workshop: pickCyclically(WORKSHOPS, index),
      cost: 24.5 + index,
      currency: 'EUR',
      notes: pickCyclically(PARTS, index),
    }),
    reminders: (index) => ({
      title: pickCyclically(PARTS, index),
      dueDate: getDate(25 * index - 10),
      repeatMonths: 12,
      notify: true,
      leadDays: 3,
      state: 'open',
    }),
    parking: () => ({ lat: 48.137, lng: 11.575, accuracyM: 12, savedAt: getInstant(-1) }),
    incidents: () => ({
      kind: 'damage',
      occurredAt: getInstant(-30),
      place: 'Marktplatz',
      description: 'Bent mudguard',
      photoIds: [0, 1, 2, 3].map((index) => `photos-${bikeIndex}-${index}`),
    }),
  };
}

async function seedBike(context, bikeIndex, imageUri) {
  const { transaction, getDate, getInstant } = context;
  const { id: bikeId } = await transaction.put('bikes', {
    id: `bike-${bikeIndex}`,
    name: `Bike ${bikeIndex + 1}`,
    kind: 'bike',
    brand: BRANDS[bikeIndex],
    frameNumber: `WK${48_273_900 + bikeIndex}`,
    purchaseDate: getDate(-3650),
    purchasePrice: 1299,
    currency: 'EUR',
    odometerKm: 20_000,
    coverPhotoId: `photos-${bikeIndex}-0`,
    status: 'active',
    createdAt: getInstant(bikeIndex - 3650),
  });

  for (const [type, buildFields] of Object.entries(defineFieldBuilders(bikeIndex, context))) {
    for (let index = 0; index < RECORD_COUNTS_PER_BIKE[type]; index += 1) {
      const id = `${type}-${bikeIndex}-${index}`;
      const record = await transaction.put(type, { id, bikeId, ...buildFields(index, id) });
      if (record.fileUri) await transaction.addFile(imageUri, record.fileUri);
    }
  }
}

export async function seedGeneratedGarage(context, bikeCount) {
  const image = await (await fetch(renderImage(drawCommuterSide))).blob();
  const imageUri = URL.createObjectURL(image);
  for (let bikeIndex = 0; bikeIndex < bikeCount; bikeIndex += 1) {
    await seedBike(context, bikeIndex, imageUri);
  }
}
