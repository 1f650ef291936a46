import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Radius, Sizes, Spacing, Tones } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import type { Priority } from '@shared/schema/deficiency';

export interface Tile {
  label: string;
  /** What a screen reader says; unique in the grid. */
  name: string;
  priority?: Priority;
  onPress: () => void;
}

export function TileGrid({ title, tiles }: { title: string; tiles: Tile[] }): ReactElement | null {
  const { t } = useI18n();
  const { colors } = useTheme();
  // Five or seven tiles fill a line of the dialog.
  const minWidth = useBreakpoint() === 'phone' ? 59 : 63;
  if (tiles.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text variant="detailStrong" color="textSecondary" aria-live="polite">
        {title}
      </Text>
      <View style={styles.grid}>
        {tiles.map(({ label, name, priority, onPress }) => {
          const ink = priority ? Tones[priority].onFill : 'text';
          return (
            <Touchable
              key={name}
              aria-label={priority ? `${name}, ${t(`common.priority.${priority}`)}` : name}
              onPress={onPress}
              style={[styles.tile, { minWidth, backgroundColor: colors[priority ?? 'inset'] }]}
            >
              {priority && <Icon name={PRIORITY_ICONS[priority]} size={14} color={ink} />}
              <Text variant="button" color={ink}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
  tile: {
    minHeight: Sizes.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.field,
  },
});
