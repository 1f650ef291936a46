import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Radius, Spacing, Tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  error: { tone: 'high', icon: 'alert-circle', role: 'alert' },
  warning: { tone: 'medium', icon: 'alert-triangle', role: 'status' },
  info: { tone: 'primary', icon: 'info', role: 'status' },
  success: { tone: 'low', icon: 'check-circle', role: 'status' },
} as const satisfies Record<string, { tone: Tone; icon: IconName; role: string }>;

interface Props {
  kind: keyof typeof KINDS;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ kind, message, title, icon, action, style }: Props): ReactElement {
  const { colors } = useTheme();
  const look = KINDS[kind];
  const { tint, text } = Tones[look.tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }, style]}>
      <View accessible role={look.role} aria-live="polite" style={styles.statement}>
        <Icon name={icon ?? look.icon} color={text} />
        <View style={styles.words}>
          {title !== undefined && (
            <Text variant="button" color={text}>
              {title}
            </Text>
          )}
          <Text variant="detail">{message}</Text>
        </View>
      </View>
      {action && <Button compact variant="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Spacing.sm,
    padding: Spacing.md,
    borderRadius: Radius.row,
  },
  statement: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
  },
  words: { flex: 1 },
});
