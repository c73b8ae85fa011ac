import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toIsoDate, type IsoDate } from '@/utils/dates';

const POLL_INTERVAL_MS = 30_000;

/** Polling, unlike a timer set for midnight, also notices a change of time zone or clock. */
function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the device's calendar date, and re-renders when it changes. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(new Date()));
}

/** Re-renders once the clock reaches `instant`. */
export function useHasPassed(instant: string | null): boolean {
  return useSyncExternalStore(
    subscribeToClock,
    () => instant !== null && Date.now() >= Date.parse(instant),
  );
}
