import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useSiteId } from '@/context/SiteContext';
import { useI18n } from '@/hooks/useI18n';
import { useSiteData } from '@/hooks/useSiteData';
import { SiteScreen } from '@/navigation/SiteScreen';
import { capacityFilterSet, selectCapacityFilter } from '@/store/capacityFilters';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCan } from '@/store/selectors';
import type { SiteTabProps } from '@/types/routes';
import type { LocationView } from '@shared/rules/capacity';
import { matchLocations, type CapacityFilter } from '@shared/rules/capacityTable';
import { bayIdOf } from '@shared/rules/ids';
import { standingRows } from '@shared/rules/layout';

import { CapacityDialog } from './CapacityDialog';
import { CapacityFilters } from './CapacityFilters';
import { LocationTable } from './LocationTable';

export function CapacityScreen({ navigation }: SiteTabProps<'Capacity'>): ReactElement {
  const { t } = useI18n();
  const siteId = useSiteId();
  const dispatch = useAppDispatch();
  const data = useSiteData();
  const canEdit = useAppSelector((state) => selectCan(state, 'editCapacity'));
  const filter = useAppSelector((state) => selectCapacityFilter(state, siteId));
  const applied = useDeferredValue(filter);
  const matches = useMemo(() => matchLocations(data, applied), [data, applied]);
  const [edited, setEdited] = useState<LocationView>();

  const handleFilter = (changed?: CapacityFilter): void => {
    dispatch(capacityFilterSet({ siteId, ...changed }));
  };

  if (standingRows(data.rows).length === 0) {
    return (
      <SiteScreen title={t('navigation.screen.Capacity')}>
        <EmptyState
          icon="package"
          title={t('capacity.emptyTitle')}
          message={t('capacity.emptyMessage')}
          action={{ label: t('capacity.openLayout'), onPress: () => navigation.navigate('Layout') }}
        />
      </SiteScreen>
    );
  }

  return (
    <SiteScreen title={t('navigation.screen.Capacity')}>
      <CapacityFilters filter={filter} matches={matches} onChange={handleFilter} />
      {matches.count > 0 ? (
        <LocationTable
          filter={applied}
          matches={matches}
          onEdit={canEdit ? setEdited : undefined}
        />
      ) : (
        <EmptyState
          icon="search"
          title={t('capacity.noMatchTitle')}
          message={t('capacity.noMatchMessage')}
          action={{ label: t('capacity.clearFilters'), onPress: () => handleFilter() }}
        />
      )}
      {edited && (
        <CapacityDialog
          siteId={siteId}
          bayId={bayIdOf(edited.id, edited.bay)}
          locationId={edited.id}
          onClose={() => setEdited(undefined)}
        />
      )}
    </SiteScreen>
  );
}
