import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/TextField';
import { toast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { readNumber } from '@/i18n/readInput';
import type { BayView } from '@/store/bays';
import { setBayLevels } from '@/store/layout';
import { LIMITS } from '@shared/schema/limits';

interface Props {
  /** The bay as it was when the dialog opened. */
  view: BayView;
  onClose: () => void;
}

export function BayLevelsDialog({ view, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { run, busy, error } = useAction();
  const [typed, setTyped] = useState(String(view.levelCount));
  const [wasSubmitted, setSubmitted] = useState(false);
  const levels = readNumber(t, typed, { ...LIMITS.levelCount, whole: true });

  const handleSave = (): void => {
    setSubmitted(true);
    if (levels.value === undefined) return;
    if (levels.value === view.levelCount) return onClose();
    void run(setBayLevels(view, levels.value), () => {
      toast.success(t('common.saved'));
      onClose();
    });
  };

  return (
    <ConfirmDialog
      icon="layers"
      title={t('bay.title', { code: view.code })}
      confirmLabel={t('common.save')}
      busy={busy}
      error={error}
      onConfirm={handleSave}
      onClose={onClose}
    >
      <TextField
        selectTextOnFocus
        inputMode="numeric"
        label={t('bay.levels.field')}
        hint={t('bay.levels.hint', { levels: view.row.levelCount })}
        value={typed}
        error={wasSubmitted ? levels.error : undefined}
        onChangeText={setTyped}
        onSubmitEditing={handleSave}
      />
    </ConfirmDialog>
  );
}
