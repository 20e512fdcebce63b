/** Returns `advance(byteCount)`, which reports whole percent and throws once `signal` aborts. */
export function trackProgress(totalBytes, { onProgress, signal } = {}) {
  let doneBytes = 0;
  return (byteCount) => {
    if (signal?.aborted) throw new Error('The operation was aborted');
    doneBytes += byteCount;
    onProgress?.(Math.floor((100 * doneBytes) / totalBytes));
  };
}
