// The unsaved pages of a document. A page is an attachment with a `key`, which survives rotation.

const addKey = (attachment) => ({ ...attachment, key: attachment.fileUri ?? attachment.uri });

const hasPage = (pages, { key }) => pages.some((page) => page.key === key);

export function startPageEdits(storedAttachments) {
  const storedPages = storedAttachments.map(addKey);
  return { storedPages, pages: storedPages, selectedIndex: 0, scan: null };
}

/** Appends `drafts` and selects the first of them. */
export function addPages(edits, drafts) {
  if (drafts.length === 0) return edits;
  const pages = [...edits.pages, ...drafts.map(addKey)];
  return { ...edits, pages, selectedIndex: edits.pages.length };
}

export function replacePage(edits, { key }, attachment) {
  const pages = edits.pages.map((page) => (page.key === key ? { ...attachment, key } : page));
  return { ...edits, pages };
}

export function moveSelectedPage(edits, targetIndex) {
  const pages = [...edits.pages];
  pages.splice(targetIndex, 0, ...pages.splice(edits.selectedIndex, 1));
  return { ...edits, pages, selectedIndex: targetIndex };
}

export function removePage(edits, { key }) {
  const pages = edits.pages.filter((page) => page.key !== key);
  const selectedIndex = Math.max(0, Math.min(edits.selectedIndex, pages.length - 1));
  return { ...edits, pages, selectedIndex };
}

export const selectPage = (edits, selectedIndex) => ({ ...edits, selectedIndex });

export const recordScan = (edits, ocrText, pages) => ({ ...edits, scan: { ocrText, pages } });

export const listAddedPages = ({ pages, storedPages }) =>
  pages.filter((page) => !hasPage(storedPages, page));

/**
 * Returns the `ocrText` for saveDocument. A text covers all the pages it was read from, so it is
 * void once any of them is removed.
 */
export function resolveScannedText({ pages, storedPages, scan }) {
  const areAllKept = (sourcePages) => sourcePages.every((page) => hasPage(pages, page));
  if (scan && areAllKept(scan.pages)) return scan.ocrText;
  return areAllKept(storedPages) ? undefined : null;
}

export const hasPageChanges = (edits) =>
  resolveScannedText(edits) !== undefined ||
  edits.pages.some((page, index) => page !== edits.storedPages[index]);
