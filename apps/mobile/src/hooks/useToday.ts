import { localDate } from '@english-podcast/core/calendar';
import { useSyncExternalStore } from 'react';
import { onWake } from '../services/connection';

const CHECK_MS = 15_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  const stopWatching = onWake(check);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** The local date, which moves on at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, () => localDate(Date.now()));
}
