import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { getTimestamp } from '../domain/dates';
import { buildNewSpot } from '../domain/parking/parkingSpot';
import { useBikeRecords, useTransaction } from './records.service';
import { showErrorToast, showSuccessToast, showUndoToast } from './toast.service';

/** Returns null if the bike has no spot. */
export function useParkingSpot(bikeId) {
  const spots = useBikeRecords('parking', bikeId);
  return spots && (spots[0] ?? null);
}

/** `applyChange` resolves to the spot that it removed, which the toast then offers to restore. */
function useUndoableChange(applyChange, messageKey) {
  const restoreSpot = useTransaction((transaction, spot) => transaction.put('parking', spot));
  return useTransaction(applyChange, {
    onSuccess(previousSpot) {
      if (previousSpot) showUndoToast(messageKey, () => restoreSpot.mutate(previousSpot));
      else showSuccessToast(messageKey);
    },
  });
}

async function replaceSpot(transaction, { bikeId, fields, startedAt }) {
  const previousSpot = await transaction.get('parking', bikeId);
  const savedAt = getTimestamp();
  await transaction.put(
    'parking',
    buildNewSpot({ bikeId, fields, previousSpot, startedAt, savedAt }),
  );
  return previousSpot;
}

async function clearSpot(transaction, bikeId) {
  const previousSpot = await transaction.get('parking', bikeId);
  await transaction.remove('parking', bikeId);
  return previousSpot;
}

export const useReplaceSpot = () => useUndoableChange(replaceSpot, 'parking.saved');

export const useClearSpot = () => useUndoableChange(clearSpot, 'parking.cleared');

/** Changes the note of the current spot, which keeps its pin and its age. */
export const useSaveSpotNote = () =>
  useTransaction((transaction, { bikeId, note }) =>
    transaction.update('parking', bikeId, { note }),
  );

function useIsMountedRef() {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return isMountedRef;
}

/**
 * Takes a bikeId. The screen shows a failure inline. If the user has left it by then, the fix is
 * still saved, and a failure becomes a toast.
 */
export function useSaveCurrentLocation() {
  const { location } = usePlatform();
  const { mutate: saveSpot } = useReplaceSpot();
  const isMountedRef = useIsMountedRef();
  return useMutation({
    meta: { showsErrorInline: true },
    onError(error) {
      if (!isMountedRef.current) showErrorToast(error);
    },
    async mutationFn(bikeId) {
      const startedAt = getTimestamp();
      saveSpot({ bikeId, startedAt, fields: await location.getCurrentFix() });
    },
  });
}
