import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import type { FindingForm } from '@/store/findingForms';
import { discardForm } from '@/store/formEditing';

export function DiscardDraftButton({ form }: { form: FindingForm }): ReactElement {
  const { t } = useI18n();
  const { run, busy, error } = useAction();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        variant="band"
        icon="trash-2"
        label={t('record.draft.discard')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking && form.phase !== 'finished'}
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        busy={busy}
        error={error}
        onConfirm={() => void run(discardForm(form))}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
