import { useEffect, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { discardRejected, selectDiscardedWith } from '@/store/syncCenter';

import { ItemSummary } from './ItemSummary';

const MOST_LISTED = 30;

interface Props {
  operationId: string;
  onClose: () => void;
}

/** Shows all that would be lost before a rejected change is dropped. */
export function DiscardDialog({ operationId, onClose }: Props): ReactElement | null {
  const { t } = useI18n();
  const { run, busy, error } = useAction();
  const [item, ...dependents] = useAppSelector((state) => selectDiscardedWith(state, operationId));

  // It can also go through meanwhile, when access returns.
  const isGone = !item;
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);
  if (!item) return null;

  return (
    <ConfirmDialog
      destructive
      icon="trash-2"
      tone="high"
      title={t('sync.discard.title')}
      message={t('sync.discard.message')}
      confirmLabel={t('sync.discard.confirm', { count: dependents.length + 1 })}
      busy={busy}
      error={error}
      onConfirm={() => run(discardRejected(operationId))}
      onClose={onClose}
    >
      <ItemSummary item={item} />
      {dependents.length > 0 && (
        <Text variant="button">{t('sync.discard.alsoGoes', { count: dependents.length })}</Text>
      )}
      {dependents.slice(0, MOST_LISTED).map((dependent) => (
        <ItemSummary key={dependent.operation.id} item={dependent} />
      ))}
      {dependents.length > MOST_LISTED && (
        <Text color="textSecondary">
          {t('sync.discard.more', { left: dependents.length - MOST_LISTED })}
        </Text>
      )}
    </ConfirmDialog>
  );
}
