import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { Radius, Shadows, Sizes, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { haptics } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  success: { icon: 'check-circle', color: 'lowText', shownMs: 2500 },
  info: { icon: 'info', color: 'primaryText', shownMs: 4000 },
  error: { icon: 'alert-circle', color: 'highText', shownMs: 7000 },
} as const;
type Kind = keyof typeof KINDS;

function show(kind: Kind, message: string): void {
  if (kind !== 'info') haptics[kind]();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: kind, text1: message, visibilityTime: KINDS[kind].shownMs });
}

export const toast: Record<Kind, (message: string) => void> = {
  success: (message) => show('success', message),
  info: (message) => show('info', message),
  error: (message) => show('error', message),
};

interface BubbleProps {
  type: Kind;
  text1: string;
}

function Bubble({ type, text1 }: BubbleProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color } = KINDS[type];
  return (
    <View
      role="status"
      style={[styles.bubble, { backgroundColor: colors.card, borderColor: colors[color] }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="cardTitle" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const renderBubble = (props: BubbleProps): ReactElement => <Bubble {...props} />;
const CONFIG = { success: renderBubble, info: renderBubble, error: renderBubble };

/** Taps pass through, so that a toast never holds up the next action. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <ToastManager
        config={CONFIG}
        useModal={false}
        showProgressBar={false}
        topOffset={insets.top + Spacing.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: Spacing.lg,
    right: Spacing.lg,
    bottom: 0,
    pointerEvents: 'none',
  },
  bubble: {
    ...Shadows.floating,
    maxWidth: Sizes.dialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
    borderWidth: 1,
    borderRadius: Radius.card,
  },
  message: { flexShrink: 1 },
});
