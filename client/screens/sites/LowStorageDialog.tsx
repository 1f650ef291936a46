import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useI18n } from '@/hooks/useI18n';
import { LOW_STORAGE_MB } from '@shared/rules/offlineCopy';

interface Props {
  onConfirm: () => void;
  onClose: () => void;
}

export function LowStorageDialog(props: Props): ReactElement {
  const { t } = useI18n();
  return (
    <ConfirmDialog
      {...props}
      icon="hard-drive"
      tone="medium"
      title={t('sites.lowStorageTitle')}
      message={t('sites.lowStorageMessage', { megabytes: LOW_STORAGE_MB })}
      confirmLabel={t('sites.downloadAnyway')}
    />
  );
}
