import { Workbox } from 'workbox-window';

import type { AppUpdates } from '@/types/adapters';

import { onForeground } from '../foreground';

const CHECK_EVERY_MS = 60 * 60_000;

/**
 * Lets the app open offline. A new version waits until it is applied or the app is closed. It then
 * replaces the app's files and touches no stored work.
 */
export function installServiceWorker(): AppUpdates | undefined {
  // Some private windows have none, and the app then works for as long as it stays open.
  if (!('serviceWorker' in navigator)) return undefined;

  const workbox = new Workbox('/sw.js');

  const ready = new Promise((resolve) => {
    workbox.addEventListener('waiting', (event) => {
      // Every tab follows, since the old version's files are then gone.
      workbox.addEventListener('controlling', () => window.location.reload());
      resolve(event);
    });
  });

  // A check fails whenever the server is out of reach, and the next one makes up for it.
  const check = (): Promise<void> => workbox.update().catch(() => undefined);
  workbox.register().catch(() => undefined);
  onForeground(check);
  window.addEventListener('online', check);
  setInterval(check, CHECK_EVERY_MS);

  return { ready, apply: () => workbox.messageSkipWaiting() };
}
