import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/Text';
import { Spacing, Tones } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { PRIORITIES, type Priority } from '@shared/schema/deficiency';

import { priorityMark } from './bayShapes';
import type { PlanRow } from './planRows';

type Key = Priority | 'none' | 'blocked';

function countBays(rows: readonly PlanRow[]): Record<Key, number> {
  const counts = { high: 0, medium: 0, low: 0, none: 0, blocked: 0 };
  for (const { row, worst, blockedBy } of rows) {
    counts.none += row.bayCount - (worst?.size ?? 0);
    worst?.forEach((priority) => (counts[priority] += 1));
    blockedBy?.forEach((_, bay) => (counts.blocked += bay >= 1 && bay <= row.bayCount ? 1 : 0));
  }
  return counts;
}

interface Props {
  rows: readonly PlanRow[];
  isFiltered: boolean;
}

/** What each colour and mark means, and how many bays have it. */
export function Legend({ rows, isFiltered }: Props): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const counts = useMemo(() => countBays(rows), [rows]);
  const entries: { key: Key; label: string; priority?: Priority }[] = [
    ...PRIORITIES.map((key) => ({ key, priority: key, label: t(`common.priority.${key}`) })),
    { key: 'none', label: t(isFiltered ? 'layout.legend.noMatch' : 'layout.legend.none') },
    { key: 'blocked', label: t('bay.blocked.title') },
  ];

  return (
    <View
      role="list"
      aria-label={t('layout.legend.title')}
      style={[styles.legend, { backgroundColor: colors.card, borderColor: colors.hairline }]}
    >
      {entries.map(({ key, label, priority }) => (
        <View
          key={key}
          accessible
          role="listitem"
          aria-label={`${label}, ${t('layout.bays', { count: counts[key] })}`}
          style={styles.entry}
        >
          <Svg aria-hidden width={26} height={16}>
            <Rect
              x={1}
              y={1}
              width={24}
              height={14}
              fill={colors[priority ?? 'none']}
              stroke={colors[key === 'blocked' ? 'high' : key]}
              strokeWidth={2}
            />
            {priority && (
              <Path d={priorityMark(priority, 13, 8, 4.5)} fill={colors[Tones[priority].onFill]} />
            )}
          </Svg>
          <Text variant="detail" color="textSecondary">
            {label}
          </Text>
          <Text variant="detailStrong">{format.number(counts[key])}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: Spacing.lg,
    rowGap: Spacing.xs,
    padding: Spacing.sm,
    borderTopWidth: 1,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
});
