import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Radius, Shadows, Sizes, Spacing, type Tone } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Notice } from './Notice';
import { Text } from './Text';

export interface DialogProps {
  visible?: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stays in view above the buttons, however long the body is. */
  error?: string | null;
  /** Called for Escape and Android's Back. A stray tap outside closes nothing. */
  onClose: () => void;
  /** Buttons, with the main one last. One of them must close the dialog. */
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  visible = true,
  title,
  message,
  icon,
  tone,
  error,
  onClose,
  actions,
  children,
}: DialogProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isPhone = useBreakpoint() === 'phone';
  if (!visible) return null;

  const marginVertical = Math.max(insets.top, insets.bottom, Spacing.lg);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginVertical, backgroundColor: colors.card }]}
        >
          <View style={styles.heading}>
            {icon && <IconTile icon={icon} tone={tone} />}
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {message !== undefined && <Text>{message}</Text>}
            {children}
          </ScrollView>
          {!!error && <Notice kind="error" message={error} style={styles.error} />}
          <View style={[styles.actions, !isPhone && styles.actionsInRow]}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: Spacing.md },
  sheet: {
    ...Shadows.floating,
    width: '100%',
    maxWidth: Sizes.dialogWidth,
    flexShrink: 1,
    borderRadius: Radius.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    padding: Spacing.lg,
    paddingBottom: Spacing.xs,
  },
  title: { flex: 1 },
  body: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.xs },
  error: { marginHorizontal: Spacing.lg, marginTop: Spacing.sm },
  actions: { flexDirection: 'column-reverse', gap: Spacing.sm, padding: Spacing.lg },
  actionsInRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
