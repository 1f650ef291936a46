import { useState, type ReactElement } from 'react';

import { DiscardDialog } from '@/components/DiscardDialog';
import { IconButton } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { discardForm } from '@/store/formEditing';

import { useCurrentForm } from './FormContext';

export function DiscardDraftButton(): ReactElement {
  const { t } = useI18n();
  const form = useCurrentForm();
  const { run, busy, error } = useAction();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        variant="band"
        icon="trash-2"
        label={t('record.draft.discard')}
        disabled={form.phase === 'untouched'}
        onPress={() => setAsking(true)}
      />
      <DiscardDialog
        visible={isAsking && form.phase !== 'finished'}
        busy={busy}
        error={error}
        onDiscard={() => void run(discardForm(form))}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
