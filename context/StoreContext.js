import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { openStore } from '../storage/recordStore';
import { usePlatform } from './PlatformContext';

// Long enough to keep the clean-up out of start-up.
const CLEANUP_DELAY_MS = 10_000;

const StoreContext = createContext(null);

export const getRecordsQueryKey = (type) => ['records', type];

/** Forgets the open store and its records, so that the next StoreProvider reads them afresh. */
export function closeStore(queryClient) {
  queryClient.removeQueries({ queryKey: ['store'] });
  queryClient.removeQueries({ queryKey: ['records'] });
}

/** Opens the record store and mirrors each of its commits into the query cache. */
export function StoreProvider({ children }) {
  const { files } = usePlatform();
  const queryClient = useQueryClient();

  async function openMirroredStore() {
    const store = await openStore(files);
    store.subscribe((recordsByType) => {
      for (const [type, records] of Object.entries(recordsByType)) {
        queryClient.setQueryData(getRecordsQueryKey(type), records);
      }
    });
    return store;
  }

  const { data: store } = useQuery({
    queryKey: ['store'],
    queryFn: openMirroredStore,
    throwOnError: true,
  });

  useEffect(() => {
    if (!store) return undefined;
    const timeout = setTimeout(store.removeStaleFiles, CLEANUP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [store]);

  return store ? <StoreContext value={store}>{children}</StoreContext> : null;
}

export const useStore = () => useContext(StoreContext);
