import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { SignOutButton } from '@/screens/settings/SignOutButton';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectPendingCount, selectUser } from '@/store/selectors';
import { refreshSites } from '@/store/sites';

export function InactiveScreen(): ReactElement {
  const { t } = useI18n();
  const { run, busy } = useAction();
  const [hasChecked, setHasChecked] = useState(false);
  const user = useAppSelector(selectUser);
  const count = useAppSelector(selectPendingCount);
  const isOffline = useAppSelector(selectIsOffline);
  const handleCheck = (): void => void run(refreshSites(), () => setHasChecked(true));

  return (
    <Screen title="Rackwalk" subtitle={user?.email}>
      <EmptyState
        icon="lock"
        tone="medium"
        title={t('failures.subscription_inactive')}
        message={t('signIn.inactiveMessage')}
      >
        <View style={styles.buttons}>
          <Button
            icon="refresh-cw"
            label={t('signIn.checkAgain')}
            busy={busy}
            onPress={handleCheck}
          />
          <SignOutButton />
        </View>
        {count > 0 && (
          <Badge tone="medium" icon="upload-cloud" label={t('common.waitingToSync', { count })} />
        )}
        {hasChecked && !busy && (
          <Text role="status" variant="detail" color="textSecondary">
            {t(isOffline ? 'failures.unreachable' : 'signIn.stillInactive')}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { gap: Spacing.sm } });
