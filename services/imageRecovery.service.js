import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import { useSettings } from '../context/SettingsContext';
import { useStore } from '../context/StoreContext';
import { NEW_BIKE } from '../domain/bikes/bikeForm';
import { getTimestamp } from '../domain/dates';
import { saveDocument } from './documents.service';
import { discardDrafts, prepareDrafts, readPickTarget } from './drafts.service';
import { addPhotos } from './photos.service';
import { createId } from './records.service';

// The bike editor picks images before its bike exists. They must not land on another bike.
const findOrCreateBike = async (transaction, bikeId, newBikeFields) =>
  (await transaction.get('bikes', bikeId)) ??
  transaction.put('bikes', {
    id: createId(),
    ...NEW_BIKE,
    createdAt: getTimestamp(),
    ...newBikeFields,
  });

async function saveRecoveredDrafts(transaction, { drafts, target, newBikeFields, documentTitle }) {
  const { id: bikeId } = await findOrCreateBike(transaction, target.bikeId, newBikeFields);
  if (target.purpose === 'photo') {
    await addPhotos(transaction, { bikeId, drafts, subject: target.subject });
    return { bikeId };
  }
  const values = { bikeId, category: 'other', title: documentTitle };
  const document = await saveDocument(transaction, { values, pages: drafts });
  return { bikeId, documentId: document.id };
}

/**
 * Stores the images that were picked while Android had ended the app, as photos or as a new
 * document. Resolves to `{ bikeId, documentId? }`, or to null if there are none.
 */
export function useRecoverImages() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const store = useStore();
  const newBikeFields = { name: t('photos.recovery.bikeName'), currency: useSettings().currency };
  const documentTitle = t('photos.recovery.documentTitle');
  return useMutation({
    async mutationFn() {
      const images = await platform.pickers.recoverImages();
      if (images.length === 0) return null;
      const target = (await readPickTarget(platform.keyValueStore)) ?? { purpose: 'photo' };
      const drafts = await prepareDrafts(platform, images, target.purpose);
      if (drafts.length === 0) return null;
      return store
        .runTransaction((transaction) =>
          saveRecoveredDrafts(transaction, { drafts, target, newBikeFields, documentTitle }),
        )
        .finally(() => discardDrafts(platform.files, drafts));
    },
  });
}
