import { useMemo, type ReactElement } from 'react';

import { selectKindFilter } from '@/store/filters';
import { useAppSelector } from '@/store/hooks';
import { selectSiteData } from '@/store/selectors';
import { filterablesOf, filterFindings, UNRESOLVED_FILTER } from '@shared/rules/findingFilter';

import { ChipStrip } from './ChipStrip';
import { FacetChips } from './FacetChips';

/** The list's priority and component filter, counting the unresolved findings that a plan shows. */
export function PriorityComponentChips({ siteId }: { siteId: string }): ReactElement {
  const data = useAppSelector((state) => selectSiteData(state, siteId));
  const kinds = useAppSelector((state) => selectKindFilter(state, siteId));
  const { counts } = useMemo(
    () =>
      filterFindings(
        data ? filterablesOf(data) : [],
        { ...UNRESOLVED_FILTER, ...kinds },
        { now: 0 },
      ),
    [data, kinds],
  );
  return (
    <ChipStrip>
      <FacetChips siteId={siteId} facet="priorities" counts={counts} />
      <FacetChips siteId={siteId} facet="components" counts={counts} />
    </ChipStrip>
  );
}
