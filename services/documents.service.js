import { memoizeByIdentity } from '../domain/collections';
import { sortDocuments } from '../domain/documents/documentList';
import { UserFacingError } from '../domain/errors';
import { storeAttachment } from './attachments.service';
import { createId, useBikeRecords, useRecord, useRecords, useTransaction } from './records.service';

const getSortedDocuments = memoizeByIdentity(sortDocuments);

/** All documents, newest first. */
export function useDocuments() {
  const documents = useRecords('documents');
  return documents && getSortedDocuments(documents);
}

/** The bike's documents, newest first. */
export function useBikeDocuments(bikeId) {
  const documents = useBikeRecords('documents', bikeId);
  return documents && getSortedDocuments(documents);
}

export const useDocument = (documentId) => useRecord('documents', documentId);

/** Loads the scanned text of all documents, unless `documentId` is empty. */
export const useScannedText = (documentId) => useRecord('scannedTexts', documentId);

/** The service entries that link `document`. */
export function useLinkedServices(document) {
  const services = useBikeRecords('services', document.bikeId);
  return services?.filter((service) => service.documentId === document.id);
}

async function clearServiceLinks(transaction, documentId) {
  const services = await transaction.getAll('services');
  for (const { id } of services.filter((service) => service.documentId === documentId)) {
    await transaction.update('services', id, { documentId: null });
  }
}

async function moveScannedText(transaction, { id, bikeId }) {
  if (await transaction.get('scannedTexts', id)) {
    await transaction.update('scannedTexts', id, { bikeId });
  }
}

const replaceScannedText = (transaction, { id, bikeId }, ocrText) =>
  ocrText
    ? transaction.put('scannedTexts', { id, bikeId, ocrText })
    : transaction.remove('scannedTexts', id);

/**
 * Updates the document `documentId`, or creates one, and returns it. `pages` are drafts or stored
 * attachments. An undefined `ocrText` keeps the stored text; null removes it.
 */
export async function saveDocument(transaction, { documentId, values, pages, ocrText }) {
  if (pages.length === 0) {
    throw new UserFacingError(`pages is empty for documentId "${documentId}"`, {
      messageKey: 'documents.pages.required',
    });
  }
  const storedPages = [];
  for (const page of pages) storedPages.push(await storeAttachment(transaction, page));
  const [firstPage, ...extraPages] = storedPages;

  const id = documentId ?? createId();
  const previousDocument = await transaction.get('documents', id);
  const document = await transaction.put('documents', {
    ...previousDocument,
    ...values,
    ...firstPage,
    extraPages,
    id,
  });

  if (previousDocument && previousDocument.bikeId !== document.bikeId) {
    await clearServiceLinks(transaction, id);
    await moveScannedText(transaction, document);
  }
  if (ocrText !== undefined) await replaceScannedText(transaction, document, ocrText);
  return document;
}

async function saveDocumentAndFrameNumber(transaction, { frameNumber, ...documentChange }) {
  const document = await saveDocument(transaction, documentChange);
  if (frameNumber) await transaction.update('bikes', document.bikeId, { frameNumber });
  return document;
}

/** Takes the parameters of saveDocument, and an optional `frameNumber` for the document's bike. */
export const useSaveDocument = () => useTransaction(saveDocumentAndFrameNumber);

export async function deleteDocument(transaction, documentId) {
  await clearServiceLinks(transaction, documentId);
  await transaction.remove('scannedTexts', documentId);
  await transaction.remove('documents', documentId);
}

export const useDeleteDocument = () => useTransaction(deleteDocument);
