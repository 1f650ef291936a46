import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Spacing, Tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, solid }: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, onFill, tint, text } = Tones[tone];
  const ink = solid ? onFill : text;
  return (
    <View style={[styles.badge, { backgroundColor: colors[solid ? fill : tint] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 4,
    borderRadius: Radius.pill,
  },
  label: { flexShrink: 1 },
});
