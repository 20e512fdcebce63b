import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { useStore } from '../context/StoreContext';
import { memoizeByIdentity } from '../domain/collections';
import { getTimestamp } from '../domain/dates';
import { sortPhotos } from '../domain/photos/sortPhotos';
import { INCIDENT_KINDS } from '../domain/schemas/incident';
import { storeAttachment } from './attachments.service';
import { discardDrafts, pickDrafts } from './drafts.service';
import { createId, useBikeRecords, useRecord, useTransaction } from './records.service';
import { showSuccessToast } from './toast.service';

const getSortedPhotos = memoizeByIdentity(sortPhotos);

/** The bike's photos, newest first. */
export function usePhotos(bikeId) {
  const photos = useBikeRecords('photos', bikeId);
  return photos && getSortedPhotos(photos);
}

export const usePhoto = (photoId) => useRecord('photos', photoId);

const setCoverPhoto = (transaction, { bikeId, photoId }) =>
  transaction.update('bikes', bikeId, { coverPhotoId: photoId });

/**
 * Stores `drafts` as photos and returns them. The first becomes the cover of a bike without one,
 * unless `subject` is a kind of incident.
 */
export async function addPhotos(transaction, { bikeId, drafts, subject = null }) {
  const addedAt = getTimestamp();
  const photos = [];
  for (const draft of drafts) {
    const { fileUri } = await storeAttachment(transaction, draft);
    const takenAt = draft.takenAt ?? addedAt;
    photos.push(
      await transaction.put('photos', { id: createId(), bikeId, fileUri, takenAt, subject }),
    );
  }
  const bike = await transaction.get('bikes', bikeId);
  if (photos.length > 0 && !bike.coverPhotoId && !INCIDENT_KINDS.includes(subject)) {
    await setCoverPhoto(transaction, { bikeId, photoId: photos[0].id });
  }
  return photos;
}

/** Picks photos from a source and stores them. It finishes even if the user leaves the screen. */
export function useAddPhotos({ bikeId, subject }) {
  const platform = usePlatform();
  const store = useStore();
  return useMutation({
    async mutationFn(source) {
      const target = { purpose: 'photo', bikeId, subject };
      const drafts = await pickDrafts(platform, { source, allowsMultiple: true, target });
      return store
        .runTransaction((transaction) => addPhotos(transaction, { bikeId, drafts, subject }))
        .finally(() => discardDrafts(platform.files, drafts));
    },
  });
}

export const useSetCoverPhoto = () => useTransaction(setCoverPhoto);

export const useUpdatePhoto = () =>
  useTransaction((transaction, { photoId, values }) =>
    transaction.update('photos', photoId, values),
  );

/** Removes `photo` with its cover and incident links. The store then removes its files. */
export async function deletePhoto(transaction, { id: photoId, bikeId }) {
  await transaction.remove('photos', photoId);
  const bike = await transaction.get('bikes', bikeId);
  if (bike.coverPhotoId === photoId) await setCoverPhoto(transaction, { bikeId, photoId: null });
  for (const incident of await transaction.getAll('incidents')) {
    if (!incident.photoIds.includes(photoId)) continue;
    const photoIds = incident.photoIds.filter((linkedId) => linkedId !== photoId);
    await transaction.update('incidents', incident.id, { photoIds });
  }
}

export const useDeletePhoto = () =>
  useTransaction(deletePhoto, { onSuccess: () => showSuccessToast('photos.delete.done') });
