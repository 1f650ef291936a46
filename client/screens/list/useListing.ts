import { useMemo } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { useNow } from '@/hooks/useNow';
import { useSiteData } from '@/hooks/useSiteData';
import { selectListView, type ListView } from '@/store/filters';
import { useAppSelector } from '@/store/hooks';
import { selectUnsentFindingIds } from '@/store/unsent';
import { changedFacets, filterFindings, type Filtered } from '@shared/rules/findingFilter';
import { listFindings } from '@shared/rules/findingList';
import { searchFindings } from '@shared/rules/findingSearch';
import { rowsInWalkingOrder } from '@shared/rules/layout';
import type { SiteData } from '@shared/rules/siteData';

export interface Listing extends Filtered {
  siteId: string;
  data: SiteData;
  view: ListView;
  /** All of the site's findings, resolved or not. */
  total: number;
  /** Whether there is a chip or a search to clear. */
  isFiltered: boolean;
}

export function useListing(): Listing {
  const { t } = useI18n();
  const now = useNow();
  const data = useSiteData();
  const siteId = data.site.id;
  const view = useAppSelector((state) => selectListView(state, siteId));
  const unsentIds = useAppSelector(selectUnsentFindingIds);

  return useMemo(() => {
    const all = listFindings(data, view.sort);
    const found = searchFindings(all, view.search, {
      rows: rowsInWalkingOrder(data.rows),
      nameOf: (component) => t(`common.component.${component}`),
    });
    const isFiltered = view.search !== '' || changedFacets(view).length > 0;
    return {
      ...filterFindings(found, view, { now, unsentIds }),
      siteId,
      data,
      view,
      total: all.length,
      isFiltered,
    };
  }, [siteId, data, view, now, unsentIds, t]);
}
