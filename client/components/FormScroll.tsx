import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sizes, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** Stays in view at the bottom, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A centred column that scrolls, and keeps the focused field clear of the keyboard. */
export function FormScroll({ footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.fill}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + Spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
      >
        <View style={[styles.column, styles.fields]}>{children}</View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.hairline }]}
          >
            <View style={[styles.column, styles.buttons]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: Sizes.columnWidth,
    alignSelf: 'center',
    paddingHorizontal: Spacing.lg,
  },
  fields: { gap: Spacing.lg, paddingVertical: Spacing.lg },
  footer: { borderTopWidth: 1 },
  buttons: { gap: Spacing.sm, paddingVertical: Spacing.sm },
});
