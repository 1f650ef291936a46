import type { Unsubscribe } from '@/types/adapters';

const LOCK = 'rackwalk.storage';
// On a reload, the old page can hold the lock for a moment longer.
const HANDOVER_MS = 500;

export type StorageClaim = 'otherTab' | 'owned';

/** Two tabs would overwrite each other's queue, so each waits until the one before it is closed. */
export function claimStorage(report: (claim: StorageClaim) => void): Unsubscribe {
  const waiting = setTimeout(() => report('otherTab'), HANDOVER_MS);
  const claim = new AbortController();
  const released = new Promise((resolve) => claim.signal.addEventListener('abort', resolve));
  void navigator.locks.request(LOCK, () => {
    clearTimeout(waiting);
    void navigator.storage.persist();
    report('owned');
    return released;
  });
  return () => claim.abort();
}
