import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { BayCounts } from '@shared/rules/assessment';
import type { RackRow } from '@shared/schema/layout';

import { CheckBadge } from './CheckBadge';
import { CheckProgress } from './CheckProgress';

interface Props extends BayCounts {
  row: RackRow;
  isOpen: boolean;
  icon: IconName;
  onPress: (row: RackRow, isOpen: boolean) => void;
}

export const RowHeading = memo(function RowHeading({
  row,
  isOpen,
  icon,
  onPress,
  ...counts
}: Props): ReactElement {
  const { t } = useI18n();
  return (
    <ListRow selected={isOpen} onPress={() => onPress(row, isOpen)} style={styles.row}>
      <View style={styles.facts}>
        <View style={styles.line}>
          <Text variant="section">{t('inspections.row', { code: row.code })}</Text>
          {counts.deficient > 0 && <CheckBadge state="deficient" count={counts.deficient} />}
        </View>
        <CheckProgress {...counts} />
      </View>
      <Icon name={icon} color="textSecondary" />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: Spacing.sm, paddingTop: Spacing.sm },
  facts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
  },
});
