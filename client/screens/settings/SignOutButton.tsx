import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectPendingCount } from '@/store/selectors';
import { signOut } from '@/store/session';

export function SignOutButton(): ReactElement {
  const { t } = useI18n();
  const { run, busy, error } = useAction();
  const count = useAppSelector(selectPendingCount);
  const isOffline = useAppSelector(selectIsOffline);
  const [isWarning, setIsWarning] = useState(false);

  const handleSignOut = (): void => {
    setIsWarning(false);
    void run(signOut());
  };

  return (
    <>
      <Button
        variant="dangerSoft"
        icon="log-out"
        label={t('settings.signOut')}
        busy={busy}
        onPress={count > 0 || isOffline ? () => setIsWarning(true) : handleSignOut}
      />
      {error !== null && <Notice kind="error" message={error} />}
      <ConfirmDialog
        visible={isWarning}
        destructive
        icon="log-out"
        tone="medium"
        title={t('settings.signOutTitle')}
        message={count > 0 ? t('settings.pendingWarning', { count }) : undefined}
        confirmLabel={t('settings.signOutAnyway')}
        onConfirm={handleSignOut}
        onClose={() => setIsWarning(false)}
      >
        {isOffline && (
          <Notice kind="warning" icon="wifi-off" message={t('settings.offlineWarning')} />
        )}
      </ConfirmDialog>
    </>
  );
}
