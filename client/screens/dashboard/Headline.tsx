import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { Text } from '@/components/Text';
import { Radius, Sizes, Spacing, Tones } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { PRIORITIES, type Priority } from '@shared/schema/deficiency';

import { useDrillDown } from './useDrillDown';

interface Props {
  openCounts: Record<Priority, number>;
  mediumDueDays: number;
}

/** The worst thing in the site, and what it calls for. */
export function Headline({ openCounts, mediumDueDays }: Props): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { toFindings } = useDrillDown();
  const worst = PRIORITIES.find((priority) => openCounts[priority] > 0);
  const { tint, text, fill, onFill } = Tones[worst ?? 'primary'];

  return (
    <View style={[styles.headline, { backgroundColor: colors[tint] }]}>
      <View style={styles.statement}>
        <View style={[styles.emblem, { backgroundColor: colors[fill] }]}>
          <Icon name={worst ? PRIORITY_ICONS[worst] : 'check'} size={24} color={onFill} />
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="section" color={text}>
            {worst
              ? t(`dashboard.worst.${worst}`, { count: openCounts[worst] })
              : t('dashboard.nothingOpen')}
          </Text>
          <Text variant="detail">
            {worst
              ? t(`common.priorityMeaning.${worst}`, { days: mediumDueDays })
              : t('dashboard.keepChecking')}
          </Text>
        </View>
      </View>
      <Button
        compact
        variant="ghost"
        icon="map"
        label={t('dashboard.showOnLayout')}
        onPress={() => toFindings({}, 'Layout')}
        style={[styles.action, { backgroundColor: colors.card }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: Spacing.md,
    padding: Spacing.md,
    borderRadius: Radius.card,
  },
  // The button keeps its size beside the words, and fills the line once it wraps.
  statement: {
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
  },
  action: { flexGrow: 1 },
  emblem: {
    width: Sizes.target,
    height: Sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.row,
  },
  words: { flex: 1 },
});
