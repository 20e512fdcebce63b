const PURCHASE_CATEGORIES = ['invoice', 'receipt'];

/** Returns the bike's invoices and receipts that belong to no service entry. */
export function listPurchaseDocuments(documents, services) {
  const serviceDocumentIds = new Set(services.map((service) => service.documentId));
  return documents.filter(
    (document) =>
      PURCHASE_CATEGORIES.includes(document.category) && !serviceDocumentIds.has(document.id),
  );
}

/** Lists `{ key, isRecorded }` for each fact that identifies `bike`, in the order to ask for them. */
export function listDossierFacts({ bike, photos, documents, services }) {
  const hasPhotoOf = (subject) => photos.some((photo) => photo.subject === subject);
  const recordedByKey = {
    frameNumber: Boolean(bike.frameNumber),
    sidePhoto: hasPhotoOf('side'),
    proofOfPurchase: listPurchaseDocuments(documents, services).length > 0,
    frameNumberPhoto: hasPhotoOf('frameNumber'),
    brandAndModel: Boolean(bike.brand && bike.model),
    purchase: bike.purchaseDate !== null && bike.purchasePrice !== null,
    colour: Boolean(bike.colour),
    ...(bike.kind === 'ebike' && { batterySerial: Boolean(bike.batterySerial) }),
  };
  return Object.entries(recordedByKey).map(([key, isRecorded]) => ({ key, isRecorded }));
}
