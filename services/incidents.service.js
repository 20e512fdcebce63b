import { memoizeByIdentity } from '../domain/collections';
import { toIncidentFields } from '../domain/incidents/incidentForm';
import { sortIncidents } from '../domain/incidents/sortIncidents';
import { createId, useBikeRecords, useRecord, useTransaction } from './records.service';

const getSortedIncidents = memoizeByIdentity(sortIncidents);

export function useIncidents(bikeId) {
  const incidents = useBikeRecords('incidents', bikeId);
  return incidents && getSortedIncidents(incidents);
}

export const useIncident = (incidentId) => useRecord('incidents', incidentId);

async function saveIncident(transaction, { bikeId, incidentId = createId(), values }) {
  // A draft can be older than the deletion of one of its photos.
  const photos = await transaction.getByBike('photos', bikeId);
  const photoIds = values.photoIds.filter((id) => photos.some((photo) => photo.id === id));
  return transaction.put('incidents', {
    ...toIncidentFields(values),
    id: incidentId,
    bikeId,
    photoIds,
  });
}

export const useSaveIncident = () => useTransaction(saveIncident);

export const useDeleteIncident = () =>
  useTransaction((transaction, incidentId) => transaction.remove('incidents', incidentId));
