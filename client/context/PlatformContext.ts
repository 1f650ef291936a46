import { createContext, useContext } from 'react';

import type { PlatformFeatures } from '@/types/adapters';

export const PlatformContext = createContext<PlatformFeatures>({});

export function usePlatform(): PlatformFeatures {
  return useContext(PlatformContext);
}
