import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  ...dialog
}: Props): ReactElement {
  const { t } = useI18n();
  const actions = (
    <>
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={dialog.onClose}
      />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
    </>
  );
  return <Dialog {...dialog} actions={actions} />;
}
