import { MAX_SCANNED_TEXT_LENGTH } from '../../constants/limits';
import { runAbortable } from '../runAbortable';
import { mergeSuggestions } from './confidence';
import { extractSuggestions } from './extractSuggestions';

/** Pages past this limit are not read. */
export const MAX_SCANNED_PAGE_COUNT = 10;

/** The width at which to render a PDF page for recognition: about 200 dpi on A4. */
export const PDF_RENDER_WIDTH_PX = 1650;

const MIN_TEXT_LAYER_LENGTH = 40;
const MIN_READABLE_CHARACTER_SHARE = 0.5;

// A scanned PDF may carry only a stamp as text, and a font without a Unicode map yields symbols.
function isUsableTextLayer(boxes) {
  const text = boxes.map((box) => box.text.replace(/\s/g, '')).join('');
  const readableCount = text.replace(/[^a-z0-9äöüß]/gi, '').length;
  return (
    readableCount >= MIN_TEXT_LAYER_LENGTH &&
    readableCount >= MIN_READABLE_CHARACTER_SHARE * text.length
  );
}

// The top line of a later page looks like a letterhead, but is rarely one.
function discountLaterVendors(suggestionLists) {
  const letterheadIndex = suggestionLists.findIndex((list) =>
    list.some(({ field }) => field === 'vendor'),
  );
  return suggestionLists.flatMap((list, index) =>
    list.map((suggestion) =>
      suggestion.field === 'vendor' && index > letterheadIndex
        ? { ...suggestion, confidence: suggestion.confidence / 2 }
        : suggestion,
    ),
  );
}

function mergePages(suggestionLists) {
  const suggestions = discountLaterVendors(suggestionLists);
  const pageTexts = suggestions.filter(({ field }) => field === 'text');
  const values = mergeSuggestions(suggestions.filter(({ field }) => field !== 'text'));
  if (pageTexts.length === 0) return values;
  const text = pageTexts.map(({ value }) => value).join('\n');
  return [...values, { ...pageTexts[0], value: text.slice(0, MAX_SCANNED_TEXT_LENGTH) }];
}

/**
 * Reads a document of one or more pages `{ readTextBoxes?, recognize }`: from the text layer where
 * a page has a usable one, else by recognition. Rejects with an AbortError once `signal` aborts.
 */
export async function scanPages(pages, { today, prefersMonthFirst, signal, onProgress }) {
  const scannedPages = pages.slice(0, MAX_SCANNED_PAGE_COUNT);
  const suggestionLists = [];
  // Consecutive text layers are extracted together, so that arithmetic works across page breaks.
  const pendingTextLayers = [];
  const flushTextLayers = () =>
    suggestionLists.push(
      extractSuggestions(pendingTextLayers.splice(0), { today, prefersMonthFirst }),
    );

  for (const [pageIndex, page] of scannedPages.entries()) {
    const reportProgress = (fraction) => onProgress?.((pageIndex + fraction) / scannedPages.length);
    const boxes = await runAbortable(async () => page.readTextBoxes?.() ?? [], signal);
    if (isUsableTextLayer(boxes)) {
      pendingTextLayers.push(boxes);
    } else {
      flushTextLayers();
      suggestionLists.push(await page.recognize({ signal, onProgress: reportProgress }));
    }
    reportProgress(1);
  }
  flushTextLayers();
  return mergePages(suggestionLists);
}
