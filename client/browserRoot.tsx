import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { App } from './App';
import { createBrowserAdapters, createBrowserFeatures } from './lib/browser';
import { claimStorage, type StorageClaim } from './lib/browser/claimStorage';
import { ObstacleScreen } from './screens/browser/ObstacleScreen';

function InsecureRoot(): ReactElement {
  return <ObstacleScreen obstacle="insecure" />;
}

export function createBrowserRoot(): ComponentType {
  if (!window.isSecureContext) return InsecureRoot;
  // In the single sign-on popup, this hands the result to the app, which then closes the popup.
  maybeCompleteAuthSession();
  const adapters = createBrowserAdapters();
  const platform = createBrowserFeatures();

  return function BrowserRoot() {
    const [claim, setClaim] = useState<StorageClaim>();
    useEffect(() => claimStorage(setClaim), []);

    if (claim === 'owned') return <App adapters={adapters} platform={platform} />;
    return claim && <ObstacleScreen obstacle={claim} />;
  };
}
