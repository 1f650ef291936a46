import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';

import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      icon="alert-triangle"
      tone="high"
      title={title}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
