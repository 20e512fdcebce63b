import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../domain/dates';

const POLL_INTERVAL_MS = 10_000;

/** Polls, since one timer set for midnight would miss a change of time zone or system clock. */
export function subscribeToClock(listener) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

/** Returns today's calendar date, and re-renders when it changes. */
export const useToday = () => useSyncExternalStore(subscribeToClock, getToday);
