import { useMemo, type ReactElement } from 'react';

import { useSiteData } from '@/hooks/useSiteData';
import { selectKindFilter } from '@/store/filters';
import { useAppSelector } from '@/store/hooks';
import { countUnresolved } from '@shared/rules/findingFilter';

import { ChipStrip } from './ChipStrip';
import { FacetChips } from './FacetChips';

/** The list's priority and component filter, counting the unresolved findings that a plan shows. */
export function PriorityComponentChips({ siteId }: { siteId: string }): ReactElement {
  const data = useSiteData();
  const kinds = useAppSelector((state) => selectKindFilter(state, siteId));
  const counts = useMemo(() => countUnresolved(data, kinds), [data, kinds]);
  return (
    <ChipStrip>
      <FacetChips siteId={siteId} facet="priorities" counts={counts} />
      <FacetChips siteId={siteId} facet="components" counts={counts} />
    </ChipStrip>
  );
}
