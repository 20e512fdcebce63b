// The hooks that every resource's service is built from. Read hooks return undefined until the
// record type has loaded, and update after each commit.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { getRecordsQueryKey, useStore } from '../context/StoreContext';
import { groupBy, indexById, memoizeByIdentity } from '../domain/collections';

const NO_RECORDS = [];

const getBikeIndex = memoizeByIdentity((records) => groupBy(records, (record) => record.bikeId));
const getIdIndex = memoizeByIdentity(indexById);

export const createId = () => randomUUID();

const getRecordsQuery = (store, type) => ({
  queryKey: getRecordsQueryKey(type),
  queryFn: () => store.getAll(type),
  gcTime: Infinity,
});

export function useRecords(type, { enabled = true } = {}) {
  return useQuery({ ...getRecordsQuery(useStore(), type), enabled, throwOnError: true }).data;
}

/** Loads `types` without ever re-rendering the caller. */
export function usePrefetchRecords(types, { enabled }) {
  const store = useStore();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (enabled) types.forEach((type) => queryClient.prefetchQuery(getRecordsQuery(store, type)));
  }, [enabled, queryClient, store, types]);
}

export function useBikeRecords(type, bikeId) {
  const records = useRecords(type);
  return records && (getBikeIndex(records).get(bikeId) ?? NO_RECORDS);
}

/** Returns null if `id` is empty or matches no record. */
export function useRecord(type, id) {
  const records = useRecords(type, { enabled: Boolean(id) });
  if (!id) return null;
  return records && (getIdIndex(records).get(id) ?? null);
}

/** A mutation that runs `applyChange(transaction, variables)` as one all-or-nothing commit. */
export function useTransaction(applyChange, mutationOptions) {
  const store = useStore();
  return useMutation({
    mutationFn: (variables) =>
      store.runTransaction((transaction) => applyChange(transaction, variables)),
    ...mutationOptions,
  });
}
