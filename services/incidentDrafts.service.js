// The assistant's unfinished answers, one draft per bike.
import { useMutation, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { incidentDraftSchema } from '../domain/incidents/incidentDraft';
import { readPreference, writePreference } from '../storage/preferences';

// Mutations of one scope run in order, so a late save cannot revive a discarded draft.
const DRAFT_SCOPE = { id: 'incidentDraft' };

const getDraftKey = (bikeId) => `incidentDraft:${bikeId}`;

/** Reads the draft once per mount: undefined while it loads, null if there is none. */
export function useStoredIncidentDraft(bikeId) {
  const { keyValueStore } = usePlatform();
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: ['incidentDraft', bikeId],
    queryFn: () => readPreference(keyValueStore, getDraftKey(bikeId), incidentDraftSchema),
    refetchOnMount: 'always',
    gcTime: 0,
  });
  return isFetchedAfterMount ? (data ?? null) : undefined;
}

export function useSaveIncidentDraft(bikeId) {
  const { keyValueStore } = usePlatform();
  return useMutation({
    scope: DRAFT_SCOPE,
    mutationFn: (draft) => writePreference(keyValueStore, getDraftKey(bikeId), draft),
  });
}

export function useDiscardIncidentDraft() {
  const { keyValueStore } = usePlatform();
  return useMutation({
    scope: DRAFT_SCOPE,
    mutationFn: (bikeId) => writePreference(keyValueStore, getDraftKey(bikeId), null),
  });
}
