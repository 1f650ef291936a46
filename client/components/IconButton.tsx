import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Radius, Sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'plain' | 'tinted' | 'primary' | 'band' | 'overlay';

const VARIANTS: Record<Variant, { ink: ColorName; fill?: ColorName }> = {
  plain: { ink: 'textSecondary' },
  tinted: { ink: 'primaryText', fill: 'primaryTint' },
  primary: { ink: 'onPrimary', fill: 'primary' },
  band: { ink: 'onBand', fill: 'bandInset' },
  overlay: { ink: 'onViewfinder', fill: 'scrim' },
};

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: Variant;
  large?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  large,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const { ink, fill } = VARIANTS[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.button,
        large && styles.large,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <Icon name={icon} size={22} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Sizes.target,
    height: Sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.row,
  },
  large: { width: Sizes.gloveTarget, height: Sizes.gloveTarget },
});
