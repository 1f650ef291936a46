const LOCK = 'rackwalk.storage';
// On a reload, the old page can hold the lock for a moment longer.
const HANDOVER_MS = 500;

export type StorageClaim = 'otherTab' | 'owned';

/** Two tabs would overwrite each other's queue, so each waits its turn and keeps it until closed. */
export function claimStorage(report: (claim: StorageClaim) => void): void {
  const waiting = setTimeout(() => report('otherTab'), HANDOVER_MS);
  void navigator.locks.request(LOCK, () => {
    clearTimeout(waiting);
    void navigator.storage.persist();
    report('owned');
    return new Promise(() => undefined);
  });
}
