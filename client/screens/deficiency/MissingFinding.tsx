import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useI18n } from '@/hooks/useI18n';

export function MissingFinding(): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="search"
      title={t('deficiency.missingTitle')}
      message={t('deficiency.missingMessage')}
    />
  );
}
