import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Radius, Sizes, Spacing, Tones, type Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Given, the chip is a checkbox. Left out, it is a button. */
  selected?: boolean;
  count?: number;
  icon?: IconName;
  iconTone?: Tone;
  large?: boolean;
}

export function Chip({
  label,
  selected,
  count,
  icon,
  iconTone = 'neutral',
  large,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const { format } = useI18n();
  const surface = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.none };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, large && styles.large, surface, style]}
    >
      {icon && <Icon name={icon} size={16} color={selected ? 'onPrimary' : Tones[iconTone].text} />}
      <Text variant="detailStrong" color={selected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="detail" color={selected ? 'onPrimary' : 'textSecondary'}>
          {format.number(count)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: Sizes.target,
    minWidth: Sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.md,
    borderWidth: 1,
    borderRadius: Radius.pill,
  },
  large: {
    minHeight: Sizes.gloveTarget,
    minWidth: Sizes.gloveTarget,
    paddingHorizontal: Spacing.lg,
  },
  label: { flexShrink: 1 },
});
