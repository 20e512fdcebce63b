import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useStore } from '../context/StoreContext';
import { archiveDamagedStore } from '../storage/archiveDamagedStore';
import { DamagedDataError } from '../storage/storeErrors';

export const isDamagedDataError = (error) => error instanceof DamagedDataError;

export function useHasStoreRecovered() {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, store.hasRecovered);
}

export function useArchiveDamagedStore() {
  const { files } = usePlatform();
  return useMutation({ mutationFn: () => archiveDamagedStore(files) });
}
