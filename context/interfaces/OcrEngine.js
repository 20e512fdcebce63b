/**
 * Reads one image and suggests field values. An OcrSuggestion is
 * `{ field, value, confidence, source, line?, currency? }`, best first within each field:
 * - field: 'date' (YYYY-MM-DD), 'amount' ("1299.00"), 'vendor', 'frameNumber', or 'text' for
 *   everything that was read. An image without text gives no suggestions.
 * - confidence: 0 to 1. source: 'device' or 'cloud'. line: the printed line that holds the value.
 *
 * `onProgress` receives a fraction from 0 to 1; an engine that cannot measure it reports only 1.
 * The promise rejects with an error named 'AbortError' as soon as `signal` aborts.
 */
export const OcrEngine = [
  'recognize', // (imageUri, { signal, onProgress } = {}) → promise of OcrSuggestion[]
];

/** `recognize` rejects with this if the device has no recogniser or a cloud request fails. */
export class Unavailable extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'Unavailable';
  }
}
