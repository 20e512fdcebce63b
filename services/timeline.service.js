import { useMemo } from 'react';
import { buildTimeline } from '../domain/timeline/buildTimeline';
import { useBike } from './bikes.service';
import { useBikeRecords } from './records.service';

export function useTimeline(bikeId) {
  const bike = useBike(bikeId);
  const services = useBikeRecords('services', bikeId);
  const documents = useBikeRecords('documents', bikeId);
  const incidents = useBikeRecords('incidents', bikeId);
  const reminders = useBikeRecords('reminders', bikeId);

  return useMemo(() => {
    const records = { bike, services, documents, incidents, reminders };
    return Object.values(records).every(Boolean) ? buildTimeline(records) : undefined;
  }, [bike, services, documents, incidents, reminders]);
}
