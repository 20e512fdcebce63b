import { useEffect, useState } from 'react';
import { RECORD_TYPES } from '../domain/recordTypes';
import { usePrefetchRecords, useRecords } from './records.service';

const STARTUP_DURATION_MS = 300;
// Scanned text is by far the largest type, and only search needs it.
const PREFETCHED_TYPES = Object.keys(RECORD_TYPES).filter((type) => type !== 'scannedTexts');

/** Turns true shortly after the Garage has its bikes. Work that can wait should wait for it. */
export function useIsStartupComplete() {
  const hasBikes = useRecords('bikes') !== undefined;
  const [isComplete, setIsComplete] = useState(false);

  useEffect(() => {
    if (!hasBikes) return undefined;
    const timeout = setTimeout(() => setIsComplete(true), STARTUP_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [hasBikes]);

  return isComplete;
}

/** Loads the other record types after start-up, so that a bike opens complete in one render. */
export function useStartupPrefetch() {
  usePrefetchRecords(PREFETCHED_TYPES, { enabled: useIsStartupComplete() });
}
