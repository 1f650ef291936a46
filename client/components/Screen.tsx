import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sizes, Spacing } from '@/constants/theme';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons of the `band` variant. A phone has room for two icons. */
  actions?: ReactNode;
  /** A strip across the screen, under the band. */
  banner?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  banner,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const isPhone = useBreakpoint() === 'phone';
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={[sides, { paddingTop: insets.top, backgroundColor: colors.band }]}>
        <View style={[styles.band, isPhone && styles.phoneBand]}>
          {onBack && (
            <IconButton
              variant="band"
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant={isPhone ? 'section' : 'title'}
              color="onBand"
              numberOfLines={2}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="detail" color="onBand" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
      </View>
      {banner}
      <View style={[styles.fill, sides, { paddingBottom: insets.bottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  band: {
    minHeight: Sizes.band,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  phoneBand: {
    minHeight: Sizes.target + 2 * Spacing.sm,
    gap: Spacing.xs,
    paddingHorizontal: Spacing.md,
  },
  titles: { flex: 1, paddingHorizontal: Spacing.xs },
});
