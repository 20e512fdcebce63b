import { findLatestReading, inferImportedReading, listReadings } from '../domain/history/odometer';

const loadReadings = async (transaction, bikeId) =>
  listReadings({
    services: await transaction.getByBike('services', bikeId),
    readings: await transaction.getByBike('readings', bikeId),
  });

async function preserveImportedOdometer(transaction, bikeId, newReading) {
  const bike = await transaction.get('bikes', bikeId);
  const reading = inferImportedReading(bike, await loadReadings(transaction, bikeId), newReading);
  // Keyed by the bike's id, so that a merge does not duplicate what two devices both inferred.
  if (reading) await transaction.put('readings', { ...reading, id: bikeId, bikeId });
}

// A bike has one standalone reading per day, so entering it again corrects a mistyped value.
const removeSameDayReadings = (transaction, { id, bikeId, date }) =>
  transaction.removeWhere(
    'readings',
    (reading) => reading.bikeId === bikeId && reading.date === date && reading.id !== id,
  );

async function updateOdometer(transaction, bikeId) {
  const bike = await transaction.get('bikes', bikeId);
  const odometerKm = findLatestReading(await loadReadings(transaction, bikeId))?.odometerKm ?? null;
  if (odometerKm !== bike.odometerKm) await transaction.update('bikes', bikeId, { odometerKm });
}

/** Stores a record of `type` 'services' or 'readings', and updates its bike's `odometerKm`. */
export async function putWithOdometer(transaction, type, record) {
  await preserveImportedOdometer(transaction, record.bikeId, record);
  const savedRecord = await transaction.put(type, record);
  if (type === 'readings') await removeSameDayReadings(transaction, savedRecord);
  await updateOdometer(transaction, record.bikeId);
  return savedRecord;
}

/** Removes a record of `type` 'services' or 'readings', and updates its bike's `odometerKm`. */
export async function removeWithOdometer(transaction, type, { id, bikeId }) {
  await preserveImportedOdometer(transaction, bikeId, null);
  await transaction.remove(type, id);
  await updateOdometer(transaction, bikeId);
}
