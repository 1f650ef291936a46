import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import type { Action } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { downloadCopy, needsStorageWarning, removeCopy } from '@/store/sites';
import type { CopyState } from '@shared/rules/offlineCopy';
import type { Site } from '@shared/schema/layout';

import { LowStorageDialog } from './LowStorageDialog';

interface Props {
  site: Site;
  copyState: CopyState;
  action: Action;
}

/** Downloads, updates or removes a site's offline copy. */
export function CopyButtons({ site: { id, name }, copyState, action }: Props): ReactElement {
  const { t } = useI18n();
  const [question, setQuestion] = useState<'lowStorage' | 'remove' | null>(null);
  const handleClose = (): void => setQuestion(null);

  const download = (): void => {
    handleClose();
    void action.run(downloadCopy(id));
  };
  const handleDownload = (): void =>
    void action.run(needsStorageWarning(id), (warns) =>
      warns ? setQuestion('lowStorage') : download(),
    );
  const handleRemove = (): void => {
    handleClose();
    void action.run(removeCopy(id));
  };

  return (
    <>
      {copyState === 'outOfDate' && (
        <IconButton
          variant="tinted"
          icon="refresh-cw"
          label={t('sites.updateSite', { name })}
          disabled={action.busy}
          onPress={download}
        />
      )}
      {copyState === 'notDownloaded' ? (
        <Button
          compact
          variant="secondary"
          icon="download"
          label={t('sites.download')}
          aria-label={t('sites.downloadSite', { name })}
          busy={action.busy}
          onPress={handleDownload}
        />
      ) : (
        <Button
          compact
          variant="ghost"
          label={t('sites.remove')}
          aria-label={t('sites.removeCopy', { name })}
          onPress={() => setQuestion('remove')}
        />
      )}
      {question === 'lowStorage' && <LowStorageDialog onConfirm={download} onClose={handleClose} />}
      {question === 'remove' && (
        <ConfirmDialog
          icon="cloud-off"
          title={t('sites.removeTitle')}
          message={t('sites.removeMessage', { name })}
          confirmLabel={t('common.remove')}
          onConfirm={handleRemove}
          onClose={handleClose}
        />
      )}
    </>
  );
}
