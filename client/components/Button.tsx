import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Radius, Sizes, Spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger' | 'dangerSoft' | 'band';

const VARIANTS: Record<Variant, { ink: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  secondary: { ink: 'primaryText', fill: 'primaryTint' },
  outline: { ink: 'primaryText', border: 'primaryText' },
  ghost: { ink: 'primaryText' },
  danger: { ink: 'onHigh', fill: 'high' },
  dangerSoft: { ink: 'highText', fill: 'highTint' },
  band: { ink: 'onBand', fill: 'bandInset' },
};

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: Variant;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const { ink, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && [styles.outlined, { borderColor: colors[border] }],
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Text variant="button" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: Sizes.target,
    minHeight: Sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.row,
  },
  compact: { minHeight: Sizes.target, paddingHorizontal: Spacing.md, gap: Spacing.xs },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
