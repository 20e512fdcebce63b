import dayjs from 'dayjs';
import { addDays, getToday } from '../../domain/dates';
import { openStore } from '../../storage/recordStore';
import { seedBikes } from './bikes';
import { seedChecklists } from './checklists';
import { seedDocuments } from './documents';
import { GENERATED_BIKE_COUNTS, seedGeneratedGarage } from './generatedGarage';
import { seedHistory } from './history';
import { seedIncidents } from './incidents';
import { seedNotes } from './notes';
import { seedParking } from './parking';
import { seedPhotos } from './photos';
import { seedReminders } from './reminders';

const SEEDED_KEY = 'sampleSeeded';
const SEEDERS = [
  seedBikes,
  seedPhotos,
  seedDocuments,
  seedHistory,
  seedReminders,
  seedNotes,
  seedChecklists,
  seedParking,
  seedIncidents,
];

/** Fills the store of `platform` on the first visit, in the browser's language, dated from today. */
export async function seedSampleGarage({ files, keyValueStore }, sampleName) {
  if (await keyValueStore.getItem(SEEDED_KEY)) return;
  const store = await openStore(files);
  await store.runTransaction(async (transaction) => {
    const context = {
      transaction,
      localize: (english, german) => (navigator.language.startsWith('de') ? german : english),
      getDate: (dayOffset) => addDays(getToday(), dayOffset),
      getInstant: (dayOffset) =>
        dayjs()
          .add(dayOffset * 24, 'hour')
          .toISOString(),
    };
    const bikeCount = GENERATED_BIKE_COUNTS[sampleName];
    if (bikeCount) await seedGeneratedGarage(context, bikeCount);
    else for (const seedRecords of SEEDERS) await seedRecords(context);
  });
  await keyValueStore.setItem(SEEDED_KEY, 'true');
}
