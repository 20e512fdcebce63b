import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { getPreferenceQueryKey, SETTINGS_KEY } from '../context/SettingsContext';
import { readPreference, writePreference } from '../storage/preferences';

/** Reads a small stored flag: undefined while it loads, null if it is unset or unreadable. */
export function usePreference(key, schema) {
  const { keyValueStore } = usePlatform();
  const { data, isError } = useQuery({
    queryKey: getPreferenceQueryKey(key),
    queryFn: () => readPreference(keyValueStore, key, schema),
  });
  return isError ? null : data;
}

export function useSavePreference(key) {
  const { keyValueStore } = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: key },
    mutationFn: (value) => writePreference(keyValueStore, key, value),
    onSuccess: (_result, value) => queryClient.setQueryData(getPreferenceQueryKey(key), value),
  });
}

export const useSaveSettings = () => useSavePreference(SETTINGS_KEY);
