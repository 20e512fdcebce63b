import { yieldToEventLoop } from '../../domain/yieldToEventLoop';

const REPORT_INTERVAL_MS = 100;

/**
 * Returns an async `advanceProgress(byteCount)`, which calls `onProgress(fraction)` at intervals
 * and throws once `signal` aborts.
 */
export function trackProgress(totalBytes, { onProgress, signal } = {}) {
  let doneBytes = 0;
  let lastReportTime = 0;
  return async (byteCount) => {
    doneBytes += byteCount;
    if (onProgress && Date.now() - lastReportTime >= REPORT_INTERVAL_MS) {
      onProgress(doneBytes / totalBytes);
      // The phone's file calls are synchronous, so they never yield.
      await yieldToEventLoop();
      lastReportTime = Date.now();
    }
    if (signal?.aborted) throw new Error('The backup operation was aborted by its signal');
  };
}
