import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }, style]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.primary }]}
          >
            <Text variant="detailStrong" color={chosen ? 'onPrimary' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: Radius.row - Radius.field,
    borderRadius: Radius.row,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: Sizes.target,
    justifyContent: 'center',
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.field,
  },
  label: { textAlign: 'center' },
});
