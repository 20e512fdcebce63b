import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import { useStore } from '../context/StoreContext';
import { sortBikes } from '../domain/bikes/bikeList';
import { storeAttachment } from './attachments.service';
import { discardDrafts, prepareDrafts, readPickTarget } from './drafts.service';
import { addPhotos } from './photos.service';
import { createId } from './records.service';

async function saveRecoveredDrafts(transaction, { drafts, target, documentTitle }) {
  // A new document can get its picture before its bike is chosen.
  const bikes = sortBikes(await transaction.getAll('bikes'));
  const { id: bikeId } = bikes.find((bike) => bike.id === target.bikeId) ?? bikes[0];
  if (target.purpose === 'photo') {
    await addPhotos(transaction, { bikeId, drafts, subject: target.subject });
    return { bikeId };
  }

  const pages = [];
  for (const draft of drafts) pages.push(await storeAttachment(transaction, draft));
  const [firstPage, ...extraPages] = pages;
  const { id: documentId } = await transaction.put('documents', {
    id: createId(),
    bikeId,
    category: 'other',
    title: documentTitle,
    ...firstPage,
    extraPages,
  });
  return { bikeId, documentId };
}

/**
 * Stores the pictures that were picked while Android had ended the app, as photos or as a new
 * document. Resolves to `{ bikeId, documentId? }`, or to null if there are none.
 */
export function useRecoverPictures() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const store = useStore();
  return useMutation({
    async mutationFn() {
      const pictures = await platform.pickers.recoverPictures();
      if (pictures.length === 0) return null;
      const target = (await readPickTarget(platform.keyValueStore)) ?? { purpose: 'photo' };
      const drafts = await prepareDrafts(platform, pictures, target.purpose);
      if (drafts.length === 0) return null;
      const documentTitle = t('photos.recovery.documentTitle');
      return store
        .runTransaction((transaction) =>
          saveRecoveredDrafts(transaction, { drafts, target, documentTitle }),
        )
        .finally(() => discardDrafts(platform.files, drafts));
    },
  });
}
