import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Badge } from '@/components/Badge';
import { Spacing, type Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import type { CapacityStatus, LocationView } from '@shared/rules/capacity';

export const CAPACITY_TONES: Record<CapacityStatus, Tone> = {
  not_rated: 'neutral',
  not_declared: 'neutral',
  ok: 'low',
  near: 'medium',
  over: 'high',
};

interface Props {
  location: Pick<LocationView, 'status' | 'blocked' | 'loadedWhileBlocked'>;
  style?: StyleProp<ViewStyle>;
}

export function CapacityBadges({ location, style }: Props): ReactElement {
  const { t } = useI18n();
  const { status, blocked, loadedWhileBlocked } = location;
  // A damaged rack no longer carries its rating, so no load is "within" it.
  const showsStatus = !blocked || status !== 'ok';
  return (
    <View style={[styles.badges, style]}>
      {blocked && <Badge solid tone="high" icon="slash" label={t('capacity.blocked')} />}
      {showsStatus && (
        <Badge tone={CAPACITY_TONES[status]} label={t(`capacity.status.${status}`)} />
      )}
      {loadedWhileBlocked && (
        <Badge tone="medium" icon="alert-triangle" label={t('capacity.loadedWhileBlocked')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
