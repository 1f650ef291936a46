import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { deleteSite } from '@/store/sites';
import type { Site } from '@shared/schema/layout';

interface Props {
  site: Site;
  onDeleted: () => void;
}

export function DeleteSiteButton({ site, onDeleted }: Props): ReactElement {
  const { t } = useI18n();
  const { run, busy, error, clearError } = useAction();
  const [isAsking, setIsAsking] = useState(false);

  const handleAsk = (): void => {
    clearError();
    setIsAsking(true);
  };

  return (
    <>
      <Button
        variant="dangerSoft"
        icon="trash-2"
        label={t('sites.deleteSite')}
        onPress={handleAsk}
      />
      <ConfirmDialog
        visible={isAsking}
        destructive
        icon="trash-2"
        tone="high"
        title={t('sites.deleteTitle', { name: site.name })}
        message={t('sites.deleteMessage')}
        confirmLabel={t('common.delete')}
        busy={busy}
        error={error}
        onConfirm={() => run(deleteSite(site), onDeleted)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
