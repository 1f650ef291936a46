import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/TextField';
import { toast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { readText } from '@/i18n/readInput';
import { actOnFinding } from '@/store/finding';
import type { Deficiency } from '@shared/schema/deficiency';
import { LIMITS } from '@shared/schema/limits';

const ACTIONS = {
  dismiss: (dismissReason: string) => ({ status: 'dismissed', dismissReason }) as const,
  reopen: (reopenReason: string) => ({ status: 'open', reopenReason }) as const,
};

interface Props {
  finding: Deficiency;
  purpose: keyof typeof ACTIONS;
  onClose: () => void;
}

export function ReasonDialog({ finding, purpose, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { run, busy, error } = useAction();
  // What a sync brings in behind the dialog was not part of the user's decision.
  const [seen] = useState(finding);
  const [typed, setTyped] = useState('');
  const [wasTried, setTried] = useState(false);
  const reason = readText(t, typed, LIMITS.reason);

  const handleConfirm = (): void => {
    setTried(true);
    if (reason.value === undefined) return;
    void run(actOnFinding(seen, ACTIONS[purpose](reason.value)), () => {
      onClose();
      toast.success(t('common.saved'));
    });
  };

  return (
    <ConfirmDialog
      title={t(`deficiency.${purpose}.title`)}
      message={t(`deficiency.${purpose}.message`)}
      confirmLabel={t(`deficiency.${purpose}.action`)}
      destructive={purpose === 'dismiss'}
      busy={busy}
      error={error}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t(`deficiency.${purpose}.reason`)}
        limit={LIMITS.reason.max}
        value={typed}
        error={wasTried ? reason.error : null}
        onChangeText={setTyped}
      />
    </ConfirmDialog>
  );
}
