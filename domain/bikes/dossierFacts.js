const PURCHASE_CATEGORIES = ['invoice', 'receipt'];

const matchesPurchase = ({ date, amount }, bike) =>
  (date !== null && date === bike.purchaseDate) ||
  (amount !== null && amount === bike.purchasePrice);

/** Returns the bike's invoices and receipts. One of a service entry must match the purchase. */
export function listPurchaseDocuments({ bike, documents, services }) {
  const serviceDocumentIds = new Set(services.map((service) => service.documentId));
  return documents.filter(
    (document) =>
      PURCHASE_CATEGORIES.includes(document.category) &&
      (!serviceDocumentIds.has(document.id) || matchesPurchase(document, bike)),
  );
}

/** Lists `{ key, isRecorded }` for each fact that identifies `bike`, in the order to ask for them. */
export function listDossierFacts({ bike, photos, documents, services }) {
  const hasPhotoOf = (subject) => photos.some((photo) => photo.subject === subject);
  const recordedByKey = {
    frameNumber: Boolean(bike.frameNumber),
    sidePhoto: hasPhotoOf('side'),
    proofOfPurchase: listPurchaseDocuments({ bike, documents, services }).length > 0,
    frameNumberPhoto: hasPhotoOf('frameNumber'),
    brandAndModel: Boolean(bike.brand && bike.model),
    purchase: bike.purchaseDate !== null && bike.purchasePrice !== null,
    colour: Boolean(bike.colour),
    ...(bike.kind === 'ebike' && { batterySerial: Boolean(bike.batterySerial) }),
  };
  return Object.entries(recordedByKey).map(([key, isRecorded]) => ({ key, isRecorded }));
}
