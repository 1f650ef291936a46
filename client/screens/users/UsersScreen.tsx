import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BandButton } from '@/components/BandButton';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors';
import type { RootScreenProps } from '@/types/routes';
import type { User } from '@shared/schema/accounts';

import { UserDialog } from './UserDialog';
import { UserList } from './UserList';
import { useUsers } from './useUsers';

export function UsersScreen({ navigation }: RootScreenProps<'Users'>): ReactElement {
  const { t } = useI18n();
  const isOffline = useAppSelector(selectIsOffline);
  const { users, failure, reload, put } = useUsers();
  const [form, setForm] = useState<{ user?: User }>();
  const offline = { title: t('users.offlineTitle'), message: t('users.offlineMessage') };

  const renderBody = (): ReactElement => {
    if (users) return <UserList users={users} onPress={(user) => setForm({ user })} />;
    if (!failure) return <LoadingState />;
    if (isOffline) {
      const retry = { label: t('common.retry'), onPress: reload };
      return <EmptyState icon="wifi-off" {...offline} action={retry} />;
    }
    const message = describeProblem(t, failure);
    return <ErrorState title={t('users.loadFailed')} message={message} onRetry={reload} />;
  };

  return (
    <Screen
      title={t('navigation.screen.Users')}
      subtitle={users && t('users.count', { count: users.length })}
      onBack={navigation.goBack}
      actions={
        users && (
          <BandButton icon="user-plus" label={t('users.invite')} onPress={() => setForm({})} />
        )
      }
    >
      {users && isOffline && (
        <Notice kind="warning" icon="wifi-off" {...offline} style={styles.notice} />
      )}
      {renderBody()}
      {form && <UserDialog user={form.user} onSaved={put} onClose={() => setForm(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: Spacing.lg, marginTop: Spacing.lg },
});
