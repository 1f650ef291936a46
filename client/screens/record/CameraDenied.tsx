import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { usePlatform } from '@/context/PlatformContext';
import { useI18n } from '@/hooks/useI18n';
import type { PhotoKind } from '@shared/schema/deficiency';

/** A page cannot open the browser's settings, so there the link gives directions. */
export function CameraDenied({ kind }: { kind: PhotoKind }): ReactElement {
  const { t } = useI18n();
  const { openSystemSettings } = usePlatform();
  const [explains, setExplains] = useState(false);
  const handleSettings = (): void =>
    openSystemSettings ? void openSystemSettings() : setExplains(true);
  const handleClose = (): void => setExplains(false);

  return (
    <>
      <Notice
        kind="warning"
        icon="camera-off"
        title={t('photos.camera.denied')}
        message={t(`photos.camera.without.${kind}`)}
        action={{ label: t('photos.camera.settings'), onPress: handleSettings }}
      />
      <Dialog
        visible={explains}
        icon="camera"
        title={t('photos.camera.browserTitle')}
        message={t('photos.camera.browserSteps')}
        onClose={handleClose}
        actions={<Button label={t('common.close')} onPress={handleClose} />}
      />
    </>
  );
}
