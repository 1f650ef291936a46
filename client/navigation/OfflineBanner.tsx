import type { ReactElement } from 'react';

import { OfflineStrip } from '@/components/OfflineStrip';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectPendingCount } from '@/store/selectors';

export function OfflineBanner(): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  const pendingCount = useAppSelector(selectPendingCount);
  return isOffline ? <OfflineStrip pendingCount={pendingCount} /> : null;
}
