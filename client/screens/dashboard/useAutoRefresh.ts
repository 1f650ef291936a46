import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { refreshIfOlderThan } from '@/store/dashboard';
import { useAppDispatch } from '@/store/hooks';

const REFRESH_EVERY_MS = 60_000;

/** While the screen is in view and online, what it shows is at most a minute old. */
export function useAutoRefresh(siteId: string): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshIfOlderThan(siteId, REFRESH_EVERY_MS));
      const timer = setInterval(() => dispatch(refreshIfOlderThan(siteId, 0)), REFRESH_EVERY_MS);
      return () => clearInterval(timer);
    }, [dispatch, siteId]),
  );
}
