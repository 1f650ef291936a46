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
import { describeProblem } from '@/i18n/describeProblem';
import { SignOutButton } from '@/screens/settings/SignOutButton';
import { useAppSelector } from '@/store/hooks';
import { selectPendingCount, selectUser } from '@/store/selectors';
import { refreshNow } from '@/store/syncCenter';

export function InactiveScreen(): ReactElement {
  const { t } = useI18n();
  const { run, busy } = useAction();
  const [outcome, setOutcome] = useState<string | null>(null);
  const user = useAppSelector(selectUser);
  const count = useAppSelector(selectPendingCount);
  const handleCheck = (): void =>
    void run(refreshNow(), (problem) =>
      setOutcome(problem ? describeProblem(t, problem) : t('signIn.stillInactive')),
    );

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
        {outcome !== null && !busy && (
          <Text role="status" variant="detail" color="textSecondary">
            {outcome}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { gap: Spacing.sm } });
