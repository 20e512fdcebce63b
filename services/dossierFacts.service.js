import { listDossierFacts } from '../domain/bikes/dossierFacts';
import { useBikeRecords } from './records.service';

export function useDossierFacts(bike) {
  const photos = useBikeRecords('photos', bike.id);
  const documents = useBikeRecords('documents', bike.id);
  const services = useBikeRecords('services', bike.id);
  return photos && documents && services && listDossierFacts({ bike, photos, documents, services });
}
