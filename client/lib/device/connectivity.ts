import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { Connectivity } from '@/types/adapters';

import { onForeground } from '../foreground';

export function createConnectivity(serverUrl: string): Connectivity {
  // Left alone, NetInfo polls a Google host. Sync asks /health itself when it needs to know.
  configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  const listeners = new Set<(hasNetwork: boolean) => void>();
  let hasNetwork = true;

  addEventListener(({ type }) => {
    // `isConnected` is also false on a network of unknown kind, which may well reach the server.
    const latest = type !== 'none';
    if (latest === hasNetwork) return;
    hasNetwork = latest;
    listeners.forEach((listener) => listener(latest));
  });
  // iOS sends no network events to an app in the background.
  onForeground(refresh);

  return {
    hasNetwork: () => hasNetwork,
    onNetworkChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onForeground,
  };
}
