import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Radius, Shadows, Spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, children, style, ...rest }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...rest} style={[styles.card, { backgroundColor: colors.card }, style]}>
      {title !== undefined && (
        <View style={styles.heading}>
          <Text role="heading" variant="section" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...Shadows.card, gap: Spacing.md, padding: Spacing.lg, borderRadius: Radius.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  title: { flex: 1 },
});
