import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useI18n } from '@/hooks/useI18n';

import { useRefresh } from './useRefresh';

/** A browser has no pull to refresh, and a screen reader cannot pull. */
export const RefreshButton = memo(function RefreshButton(): ReactElement {
  const { t } = useI18n();
  const { refreshing, onRefresh } = useRefresh();
  return (
    <IconButton
      icon={refreshing ? 'loader' : 'refresh-cw'}
      label={t('list.refresh')}
      aria-busy={refreshing}
      onPress={onRefresh}
    />
  );
});
