import type { Connectivity } from '@/types/adapters';

import { onForeground } from '../foreground';

/** Not NetInfo, which in Chromium does not listen for `online` and `offline`. */
export function createConnectivity(serverUrl: string): Connectivity {
  // With only a loopback or VPN interface, a browser can say "offline" though the server answers.
  let answersAnyway = false;
  if (!navigator.onLine) {
    fetch(`${serverUrl}/health`).then(
      () => {
        answersAnyway = true;
        window.dispatchEvent(new Event('online'));
      },
      () => {},
    );
  }
  window.addEventListener('offline', () => (answersAnyway = false));

  return {
    hasNetwork: () => navigator.onLine || answersAnyway,
    onNetworkChange(listener) {
      const subscription = new AbortController();
      const { signal } = subscription;
      window.addEventListener('online', () => listener(true), { signal });
      window.addEventListener('offline', () => listener(false), { signal });
      return () => subscription.abort();
    },
    onForeground,
  };
}
