import { useEffect, useState } from 'react';
import { buildSearchIndex } from '../domain/documents/buildSearchIndex';
import { useRecords } from './records.service';

/** Loads and indexes scanned text once `isEnabled`. Returns null until the first index is ready. */
export function useSearchIndex(documents, isEnabled) {
  const scannedTexts = useRecords('scannedTexts', { enabled: isEnabled });
  const [searchIndex, setSearchIndex] = useState(null);

  useEffect(() => {
    if (!isEnabled || !scannedTexts) return undefined;
    let isCurrent = true;
    buildSearchIndex(documents, scannedTexts).then((newIndex) => {
      if (isCurrent) setSearchIndex(newIndex);
    });
    return () => {
      isCurrent = false;
    };
  }, [documents, scannedTexts, isEnabled]);

  return searchIndex;
}
