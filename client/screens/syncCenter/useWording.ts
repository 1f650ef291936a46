import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';

import type { Wording } from './fieldText';

export function useWording(siteId: string): Wording {
  const rows = useAppSelector((state) => selectSiteData(state, siteId)?.rows);
  return { ...useI18n(), rows };
}
