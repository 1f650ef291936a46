const FRESH_FOR_MS = 7 * 24 * 60 * 60_000;

/** With less free space than this, the app warns before a download. */
export const LOW_STORAGE_MB = 200;

export type CopyState = 'available' | 'outOfDate' | 'notDownloaded';

/** A copy's age runs from its last complete sync. A site made on the device has had none yet. */
export function copyStateOf(copy: { syncedAt: number | null } | null, now: number): CopyState {
  if (!copy) return 'notDownloaded';
  return now - (copy.syncedAt ?? now) > FRESH_FOR_MS ? 'outOfDate' : 'available';
}

export function isStorageLow(freeBytes: number): boolean {
  return freeBytes < LOW_STORAGE_MB * 1024 * 1024;
}
