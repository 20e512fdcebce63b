import { groupBy, memoizeByIdentity } from '../collections';
import { listDocumentPages } from '../schemas/document';

const indexByFileHash = memoizeByIdentity((documents) =>
  groupBy(
    documents.flatMap((document) =>
      listDocumentPages(document).map(({ fileHash }) => ({ fileHash, document })),
    ),
    (entry) => entry.fileHash,
  ),
);

/** Returns a document other than `documentId` that holds the same file as one of `pages`. */
export function findDocumentWithSameFile(documents, { documentId, pages }) {
  return pages
    .filter((page) => page.fileHash)
    .flatMap((page) => indexByFileHash(documents).get(page.fileHash) ?? [])
    .find(({ document }) => document.id !== documentId)?.document;
}

/** Returns the page numbers, counted from 1, of the first two `pages` that are one file, or null. */
export function findRepeatedPage(pages) {
  const hashes = pages.map((page) => page.fileHash);
  const repeatIndex = hashes.findIndex((hash, index) => hash && hashes.indexOf(hash) < index);
  if (repeatIndex === -1) return null;
  return { firstNumber: hashes.indexOf(hashes[repeatIndex]) + 1, secondNumber: repeatIndex + 1 };
}
