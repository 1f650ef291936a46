import type { Connectivity } from '@/types/adapters';

import { onForeground } from '../foreground';

/** Not NetInfo, which in Chromium does not listen for `online` and `offline`. */
export const connectivity: Connectivity = {
  hasNetwork: () => navigator.onLine,
  onNetworkChange(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => subscription.abort();
  },
  onForeground,
};
