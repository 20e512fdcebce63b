import { describePhoto } from '../../photos/describePhoto';

const MAX_LARGE_PHOTO_COUNT = 12;

export function buildPhotoSection(photos, { t, formatters }) {
  if (photos.length === 0) return null;
  const size = photos.length > MAX_LARGE_PHOTO_COUNT ? 'small' : 'large';
  const images = photos.map((photo) => ({
    attachment: photo,
    size,
    ...describePhoto(photo, { t, formatters }),
  }));
  return { type: 'images', title: t('bike.sections.Photos'), images };
}

/** `attachedDocuments` is a list of `{ document, pages, pageCount }`. */
export function buildProofOfPurchaseSection(attachedDocuments, { t }) {
  const images = attachedDocuments.flatMap(({ document, pages, pageCount }) =>
    pages.map((page, index) => ({
      ...page,
      size: 'page',
      title: document.title,
      detail: pageCount > 1 && t('reports.sheet', { sheetNumber: index + 1, pageCount }),
    })),
  );
  if (images.length === 0) return null;
  return { type: 'images', title: t('bike.facts.proofOfPurchase.label'), images };
}
