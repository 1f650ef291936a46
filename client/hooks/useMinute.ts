import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

// Rounded up, so that what was just saved never lies in the future.
const currentMinute = (): number => Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The time to the minute, for ages and due dates that must stay true on a screen left open. */
export function useMinute(): number {
  return useSyncExternalStore(subscribe, currentMinute);
}
