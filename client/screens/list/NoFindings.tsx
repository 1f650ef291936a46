import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useI18n } from '@/hooks/useI18n';
import { filtersReset } from '@/store/filters';
import { useAppDispatch } from '@/store/hooks';

import type { Listing } from './useListing';

export function NoFindings({ listing }: { listing: Listing }): ReactElement {
  const { siteId, total, isFiltered } = listing;
  const { t } = useI18n();
  const dispatch = useAppDispatch();

  if (isFiltered) {
    return (
      <EmptyState
        icon="filter"
        title={t('list.empty.noMatch')}
        message={t('list.empty.loosen')}
        action={{
          label: t('list.empty.showUnresolved'),
          onPress: () => dispatch(filtersReset({ siteId })),
        }}
      />
    );
  }
  if (total === 0) {
    return (
      <EmptyState
        icon="clipboard"
        title={t('list.empty.none')}
        message={t('list.empty.howToRecord')}
      />
    );
  }
  return (
    <EmptyState
      icon="check-circle"
      tone="low"
      title={t('list.empty.noMatch')}
      message={t('list.empty.allResolved')}
      action={{
        label: t('list.empty.showResolved'),
        onPress: () => dispatch(filtersReset({ siteId, statuses: ['repaired', 'dismissed'] })),
      }}
    />
  );
}
