import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { SignOutButton } from '@/screens/settings/SignOutButton';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectPendingCount } from '@/store/selectors';
import { refreshSites } from '@/store/sites';

export function InactiveScreen(): ReactElement {
  const { t } = useI18n();
  const { run, busy } = useAction();
  const [hasChecked, setHasChecked] = useState(false);
  const count = useAppSelector(selectPendingCount);
  const isOffline = useAppSelector(selectIsOffline);
  const handleCheck = (): void => void run(refreshSites(), () => setHasChecked(true));

  return (
    <Page>
      <EmptyState
        icon="lock"
        tone="medium"
        title={t('failures.subscription_inactive')}
        message={t('signIn.inactiveMessage')}
        action={{ label: t('signIn.checkAgain'), icon: 'refresh-cw', busy, onPress: handleCheck }}
      >
        <SignOutButton />
        {count > 0 && (
          <Badge tone="medium" icon="upload-cloud" label={t('common.waitingToSync', { count })} />
        )}
        {hasChecked && !busy && (
          <Text role="status" variant="detail" color="textSecondary">
            {t(isOffline ? 'failures.unreachable' : 'signIn.stillInactive')}
          </Text>
        )}
      </EmptyState>
    </Page>
  );
}
