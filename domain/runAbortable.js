/**
 * Runs `task` unless `signal` is already aborted, and rejects with an AbortError as soon as it
 * aborts. `signal` is optional. React Native's AbortSignal has no `reason` to reject with.
 */
export function runAbortable(task, signal) {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () =>
      reject(Object.assign(new Error('The task was aborted'), { name: 'AbortError' }));
    if (signal?.aborted) {
      rejectAsAborted();
      return;
    }
    signal?.addEventListener('abort', rejectAsAborted);
    task()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsAborted));
  });
}
