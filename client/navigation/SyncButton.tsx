import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectPendingCount } from '@/store/selectors';
import { selectAttentionCount } from '@/store/sites';
import type { RootNavigation } from '@/types/routes';

export function SyncButton(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const isOffline = useAppSelector(selectIsOffline);
  const pending = useAppSelector(selectPendingCount);
  const attention = useAppSelector(selectAttentionCount);

  const words = [
    t('navigation.screen.SyncCenter'),
    pending > 0 ? t('common.waitingToSync', { count: pending }) : t('navigation.nothingWaiting'),
  ];
  if (attention > 0) words.push(t('navigation.needAttention', { count: attention }));
  const onlineIcon = pending > 0 ? 'upload-cloud' : 'cloud';
  const count = pending || attention;

  return (
    <Touchable
      aria-label={words.join(', ')}
      onPress={() => navigation.navigate('SyncCenter')}
      style={[styles.button, { backgroundColor: colors.bandInset }]}
    >
      <Icon name={isOffline ? 'cloud-off' : onlineIcon} size={22} color="onBand" />
      {count > 0 && (
        <Badge
          solid
          label={format.number(count)}
          tone={attention > 0 ? 'high' : 'medium'}
          icon={attention > 0 ? 'alert-circle' : undefined}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: Sizes.target,
    minHeight: Sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.row,
  },
});
