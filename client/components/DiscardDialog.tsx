import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  visible?: boolean;
  busy?: boolean;
  error?: string | null;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, ...dialog }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <ConfirmDialog
      {...dialog}
      destructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
    />
  );
}
