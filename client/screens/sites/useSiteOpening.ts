import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { problemOf } from '@/store/command';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors';
import { needsStorageWarning, openSite } from '@/store/sites';
import type { Problem } from '@/types/engine';

export type Opening = 'underWay' | 'lowStorage' | 'finished' | Problem;

/** Opens the site when its screen comes into view, and again when the connection changes. */
export function useSiteOpening(siteId: string): { opening: Opening; insist: () => void } {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const [opening, setOpening] = useState<Opening>('underWay');
  const [timesInsisted, setTimesInsisted] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    const open = async (): Promise<Opening> => {
      if (timesInsisted === 0 && (await dispatch(needsStorageWarning(siteId)))) return 'lowStorage';
      await dispatch(openSite(siteId));
      return 'finished';
    };
    void open()
      .catch(problemOf)
      .then((outcome) => isCurrent && setOpening(outcome));
    return () => {
      isCurrent = false;
      setOpening('underWay');
    };
  }, [dispatch, siteId, isFocused, isOffline, timesInsisted]);

  return { opening, insist: () => setTimesInsisted(timesInsisted + 1) };
}
