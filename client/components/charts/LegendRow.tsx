import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Sizes, Spacing, Tones, type Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface LegendEntry {
  label: string;
  value: number;
  tone: Tone;
  icon: IconName;
  onPress: () => void;
}

export function LegendRow({ label, value, tone, icon, onPress }: LegendEntry): ReactElement {
  const { colors } = useTheme();
  const { format } = useI18n();
  const { fill, onFill } = Tones[tone];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={15} color={onFill} />
      </View>
      <Text style={styles.label}>{label}</Text>
      <Text variant="button">{format.number(value)}</Text>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: Sizes.target, flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  swatch: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
  },
  label: { flex: 1 },
});
