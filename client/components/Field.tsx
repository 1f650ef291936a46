import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Radius, Sizes, Spacing, type Palette } from '@/constants/theme';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A label above any control, with its error or hint below. */
export function Field({ label, hint, error, accessory, style, children }: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.heading}>
        <Text variant="detailStrong" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {!!error && (
        <Text role="alert" aria-live="assertive" variant="detail" color="highText">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box that text and picker fields share. */
export function fieldBox(
  colors: Palette,
  error?: string | null,
  isFocused = false,
): StyleProp<ViewStyle> {
  return [
    styles.box,
    { backgroundColor: colors.card, borderColor: error ? colors.high : colors.fieldBorder },
    isFocused && [styles.ring, { outlineColor: error ? colors.high : colors.primaryText }],
  ];
}

const styles = StyleSheet.create({
  field: { gap: Spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: Spacing.sm },
  label: { flex: 1 },
  ring: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1 },
  box: {
    minHeight: Sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: Radius.field,
  },
});
