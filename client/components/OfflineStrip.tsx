import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip({ pendingCount }: { pendingCount: number }): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors.offline }]}
    >
      <Icon name="wifi-off" size={16} color="onOffline" />
      <Text variant="detailStrong" color="onOffline">
        {t('common.offline')}
      </Text>
      <Text variant="detail" color="onOffline" style={styles.detail}>
        {pendingCount > 0
          ? t('common.waitingToSync', { count: pendingCount })
          : t('common.keepWorking')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: Sizes.strip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
  },
  detail: { flexShrink: 1 },
});
