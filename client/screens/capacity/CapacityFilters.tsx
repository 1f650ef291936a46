import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { CapacityFilter, LocationMatches } from '@shared/rules/capacityTable';

interface Props {
  filter: CapacityFilter;
  matches: LocationMatches;
  onChange: (filter: CapacityFilter) => void;
}

export function CapacityFilters({ filter, matches, onChange }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <View style={[styles.wrapping, styles.bar]}>
      <SearchField
        label={t('capacity.search')}
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
        style={styles.search}
      />
      <View style={[styles.wrapping, styles.chips]}>
        <Chip
          label={t('capacity.status.over')}
          icon="trending-up"
          iconTone="high"
          count={matches.searched.over}
          selected={filter.over}
          onPress={() => onChange({ ...filter, over: !filter.over })}
        />
        <Chip
          label={t('capacity.blocked')}
          icon="slash"
          iconTone="high"
          count={matches.searched.blocked}
          selected={filter.blocked}
          onPress={() => onChange({ ...filter, blocked: !filter.blocked })}
        />
      </View>
      <Text aria-live="polite" variant="detail" color="textSecondary" style={styles.count}>
        {t('capacity.locations', { count: matches.count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.sm },
  bar: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.md, paddingBottom: Spacing.sm },
  search: { flexGrow: 1, flexBasis: 280 },
  chips: { flexShrink: 1 },
  count: { width: '100%' },
});
