import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Radius, Shadows, Spacing, type Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  label: string;
  value: number | string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function MetricTile({
  label,
  value,
  icon,
  tone,
  onPress,
  style,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { format } = useI18n();
  const frame = { testID, style: [styles.tile, { backgroundColor: colors.card }, style] };
  const content = (
    <>
      <View style={styles.figure}>
        <Text variant="number">{typeof value === 'number' ? format.number(value) : value}</Text>
        <IconTile icon={icon} tone={tone} size={36} />
      </View>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View {...frame} accessible>
        {content}
      </View>
    );
  return (
    <Touchable {...frame} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...Shadows.card,
    flexGrow: 1,
    flexBasis: 140,
    padding: Spacing.md,
    borderRadius: Radius.row,
  },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: Spacing.xs,
  },
});
