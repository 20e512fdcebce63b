import { addDays, getToday } from '../domain/dates';
import { findLatestReading, inferImportedReading, listReadings } from '../domain/history/odometer';

const loadReadings = async (transaction, bikeId) =>
  listReadings({
    services: await transaction.getByBike('services', bikeId),
    readings: await transaction.getByBike('readings', bikeId),
  });

// The date of an imported value is a guess, so only a higher or a current reading replaces it.
const canReplaceImportedReading = (reading, importedReading) =>
  reading !== null &&
  (reading.odometerKm > importedReading.odometerKm || reading.date >= getToday());

// Stored as a reading of its own, the imported value returns if its successor is deleted.
function storeImportedReading(transaction, importedReading, { bikeId, date: successorDate }) {
  const date =
    importedReading.date < successorDate ? importedReading.date : addDays(successorDate, -1);
  return transaction.put('readings', { ...importedReading, id: `${bikeId}-${date}`, bikeId, date });
}

/** Runs `applyChange`, then sets the bike's `odometerKm` to its latest reading. */
async function changeReadings(transaction, bikeId, applyChange) {
  const bike = await transaction.get('bikes', bikeId);
  const importedReading = inferImportedReading(bike, await loadReadings(transaction, bikeId));
  await applyChange();

  const latestReading = findLatestReading(await loadReadings(transaction, bikeId));
  if (importedReading) {
    if (!canReplaceImportedReading(latestReading, importedReading)) return;
    await storeImportedReading(transaction, importedReading, latestReading);
  }
  const odometerKm = latestReading?.odometerKm ?? null;
  if (odometerKm !== bike.odometerKm) await transaction.update('bikes', bikeId, { odometerKm });
}

// A bike has one standalone reading per day, so entering it again corrects a mistyped value.
const removeSameDayReadings = (transaction, { bikeId, date }) =>
  transaction.removeWhere(
    'readings',
    (reading) => reading.bikeId === bikeId && reading.date === date,
  );

/** Stores a record of `type` 'services' or 'readings', and updates its bike's `odometerKm`. */
export async function putWithOdometer(transaction, type, record) {
  await changeReadings(transaction, record.bikeId, async () => {
    if (type === 'readings') await removeSameDayReadings(transaction, record);
    await transaction.put(type, record);
  });
  return transaction.get(type, record.id);
}

/** Removes a record of `type` 'services' or 'readings', and updates its bike's `odometerKm`. */
export const removeWithOdometer = (transaction, type, { id, bikeId }) =>
  changeReadings(transaction, bikeId, () => transaction.remove(type, id));
