import { useSiteId } from '@/context/SiteContext';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';
import type { SiteData } from '@shared/rules/siteData';

/** All of the open site. It changes with every Save, so select less where less will do. */
export function useSiteData(selector: typeof selectSiteData = selectSiteData): SiteData {
  const siteId = useSiteId();
  const data = useAppSelector((state) => selector(state, siteId));
  if (!data) throw new Error('A site’s screen is shown only once the site is loaded');
  return data;
}
