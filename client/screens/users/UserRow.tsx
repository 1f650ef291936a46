import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';
import { selectAssignableSites } from '@/store/users';
import { can } from '@shared/rules/permissions';
import type { User } from '@shared/schema/accounts';

const ROLE_ICONS = { inspector: 'clipboard', manager: 'briefcase', admin: 'shield' } as const;

interface Props {
  user: User;
  onPress: (user: User) => void;
}

export function UserRow({ user, onPress }: Props): ReactElement {
  const { t } = useI18n();
  const isPhone = useBreakpoint() === 'phone';
  const isSelf = useAppSelector((state) => selectUser(state)?.id === user.id);
  const assigned = useAppSelector(selectAssignableSites).filter(({ id }) =>
    user.siteIds.includes(id),
  );
  const sites = can(user.role, 'seeAllSites')
    ? t('users.allSites')
    : assigned.map(({ name }) => name).join(', ');

  return (
    <ListRow testID="user-row" onPress={() => onPress(user)} style={styles.row}>
      <IconTile
        icon={user.disabled ? 'user-x' : ROLE_ICONS[user.role]}
        tone={user.disabled ? 'neutral' : 'primary'}
      />
      <View style={[styles.facts, !isPhone && styles.columns]}>
        <View style={!isPhone && styles.person}>
          <Text variant="cardTitle">{user.name}</Text>
          <Text variant="detail" color="textSecondary">
            {user.email}
          </Text>
        </View>
        <View style={[styles.badges, !isPhone && styles.column]}>
          <Badge tone="primary" label={t(`common.role.${user.role}`)} />
          {isSelf && <Badge label={t('users.you')} />}
          {user.disabled && <Badge tone="high" label={t('users.disabled')} />}
        </View>
        <Text
          variant="detail"
          color={sites ? 'textSecondary' : 'mediumText'}
          numberOfLines={2}
          style={!isPhone && styles.column}
        >
          {sites || t('users.noSites')}
        </Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: Spacing.sm },
  facts: { flex: 1, gap: Spacing.xs },
  columns: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  person: { flex: 3 },
  column: { flex: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
