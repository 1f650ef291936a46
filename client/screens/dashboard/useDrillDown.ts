import { useNavigation } from '@react-navigation/native';

import { useSiteId } from '@/context/SiteContext';
import { capacityFilterSet } from '@/store/capacityFilters';
import { filtersReset } from '@/store/filters';
import { useAppDispatch } from '@/store/hooks';
import type { SiteTabProps } from '@/types/routes';
import type { CapacityFilter } from '@shared/rules/capacityTable';
import type { FindingFilter } from '@shared/rules/findingFilter';

export type DashboardNavigation = SiteTabProps<'Dashboard'>['navigation'];

interface DrillDown {
  toFindings(filter: Partial<FindingFilter>, tab?: 'Deficiencies' | 'Layout'): void;
  toLocations(filter: Partial<CapacityFilter>): void;
}

/** Each replaces the tab's filter, so that the tab shows exactly what was counted here. */
export function useDrillDown(): DrillDown {
  const navigation = useNavigation<DashboardNavigation>();
  const dispatch = useAppDispatch();
  const siteId = useSiteId();
  return {
    toFindings(filter, tab = 'Deficiencies') {
      dispatch(filtersReset({ siteId, ...filter }));
      navigation.navigate(tab);
    },
    toLocations(filter) {
      dispatch(capacityFilterSet({ siteId, ...filter }));
      navigation.navigate('Capacity');
    },
  };
}
