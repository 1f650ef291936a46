import { useEffect, useState, type ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { usePlatform } from '@/context/PlatformContext';
import { useI18n } from '@/hooks/useI18n';

/** Updating restarts the app, so this belongs on a screen that holds nothing typed. */
export function UpdateNotice(): ReactElement | null {
  const { t } = useI18n();
  const { updates } = usePlatform();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void updates?.ready.then(() => setReady(true));
  }, [updates]);

  if (!updates || !isReady) return null;
  return (
    <Notice
      kind="info"
      icon="download"
      message={t('browser.updateReady')}
      action={{ label: t('browser.update'), onPress: updates.apply }}
    />
  );
}
