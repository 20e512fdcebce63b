import { addDays, getToday } from '../domain/dates';
import { findLatestReading, inferImportedReading, listReadings } from '../domain/history/odometer';

export const loadReadings = async (transaction, bikeId) =>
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

/** Returns the result of `applyChange`, after setting the bike's `odometerKm` to its latest reading. */
async function changeReadings(transaction, bikeId, applyChange) {
  const bike = await transaction.get('bikes', bikeId);
  const importedReading = inferImportedReading(bike, await loadReadings(transaction, bikeId));
  const result = await applyChange();

  const latestReading = findLatestReading(await loadReadings(transaction, bikeId));
  if (importedReading) {
    if (!canReplaceImportedReading(latestReading, importedReading)) return result;
    await storeImportedReading(transaction, importedReading, latestReading);
  }
  const odometerKm = latestReading?.odometerKm ?? null;
  if (odometerKm !== bike.odometerKm) await transaction.update('bikes', bikeId, { odometerKm });
  return result;
}

// A bike has one standalone reading per day, so entering it again corrects a mistyped value.
// A new reading takes over the replaced one's id, or merging a backup would restore that value.
async function putReading(transaction, reading) {
  const readings = await transaction.getByBike('readings', reading.bikeId);
  const replacedReadings = readings.filter(({ date }) => date === reading.date);
  const { id } =
    readings.find((stored) => stored.id === reading.id) ?? replacedReadings[0] ?? reading;
  for (const replaced of replacedReadings) await transaction.remove('readings', replaced.id);
  return transaction.put('readings', { ...reading, id });
}

/** Stores a record of `type` 'services' or 'readings', and updates its bike's `odometerKm`. */
export const putWithOdometer = (transaction, type, record) =>
  changeReadings(transaction, record.bikeId, () =>
    type === 'readings' ? putReading(transaction, record) : transaction.put(type, record),
  );

/** Removes a record of `type` 'services' or 'readings', and updates its bike's `odometerKm`. */
export const removeWithOdometer = (transaction, type, { id, bikeId }) =>
  changeReadings(transaction, bikeId, () => transaction.remove(type, id));
