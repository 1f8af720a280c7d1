import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from '../domain/localDate';

const POLL_INTERVAL_MS = 1000;

/** Polls, because a change of the clock or the time zone emits no event. */
function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns today's local date, and re-renders only when it changes. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date()));
}
