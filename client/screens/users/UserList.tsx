import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { foldText } from '@shared/rules/text';
import type { User } from '@shared/schema/accounts';

import { UserRow } from './UserRow';

interface Props {
  users: User[];
  onPress: (user: User) => void;
}

export function UserList({ users, onPress }: Props): ReactElement {
  const { t } = useI18n();
  const [search, setSearch] = useState('');
  const wanted = foldText(search.trim());
  const matches = users.filter(({ name, email }) => foldText(`${name} ${email}`).includes(wanted));

  return (
    <>
      <SearchField
        label={t('users.search')}
        value={search}
        onChangeText={setSearch}
        style={styles.search}
      />
      {matches.length === 0 ? (
        <EmptyState icon="search" title={t('users.noMatch')} />
      ) : (
        <FlatList
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <UserRow user={item} onPress={onPress} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { margin: Spacing.lg, marginBottom: Spacing.md },
  list: { paddingHorizontal: Spacing.lg, paddingBottom: Spacing.sm },
});
