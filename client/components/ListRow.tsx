import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Radius, Sizes, Spacing, Tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label'> {
  stripe?: Tone;
  selected?: boolean;
  onPress?: () => void;
}

export function ListRow({ stripe, selected, onPress, style, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  const rowStyle = [
    styles.row,
    selected
      ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
      : { backgroundColor: colors.card, borderColor: colors.hairline },
    stripe && [styles.striped, { borderLeftColor: colors[Tones[stripe].fill] }],
    style,
  ];
  if (!onPress) return <View {...rest} style={rowStyle} />;
  return <Touchable {...rest} aria-current={selected} onPress={onPress} style={rowStyle} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: Sizes.gloveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    padding: Spacing.md,
    borderWidth: 1,
    borderRadius: Radius.row,
  },
  striped: { borderLeftWidth: Sizes.stripe },
});
