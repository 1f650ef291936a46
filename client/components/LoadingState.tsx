import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  return (
    <View role="status" style={styles.area}>
      <ActivityIndicator aria-hidden size="large" color={colors.primaryText} />
      <Text color="textSecondary">{label ?? t('common.loading')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.md,
    padding: Spacing.xl,
  },
});
