import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Radius, Shadows, Spacing } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';

import { buttonsEdge, zoomed } from './camera';
import { gridStepM } from './PlanFloor';
import type { CameraControls } from './useCamera';

const ZOOM_STEP = 2;

export const ZoomButtons = memo(function ZoomButtons({
  controls: { stage, live, glideTo, fit },
}: {
  controls: CameraControls;
}): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { width, height } = stage.view;
  const zoom = (factor: number): void =>
    glideTo(zoomed(stage, live.get(), factor, { x: width / 2, y: height / 2 }));
  const surface = { backgroundColor: colors.card, borderColor: colors.hairline };

  return (
    <View style={[styles.buttons, buttonsEdge(stage.view) === 'bottom' && styles.inRow, surface]}>
      <IconButton large icon="plus" label={t('layout.zoomIn')} onPress={() => zoom(ZOOM_STEP)} />
      <IconButton
        large
        icon="minus"
        label={t('layout.zoomOut')}
        onPress={() => zoom(1 / ZOOM_STEP)}
      />
      <IconButton large icon="maximize" label={t('layout.fit')} onPress={fit} />
    </View>
  );
});

/** As long as one square of the floor's grid. */
export function ScaleBar({ scale }: { scale: number }): ReactElement {
  const { format } = useI18n();
  const { colors } = useTheme();
  const metres = gridStepM(scale);
  return (
    <View aria-hidden style={[styles.scale, { backgroundColor: colors.card }]}>
      <View style={[styles.bar, { width: metres * scale, borderColor: colors.textSecondary }]} />
      <Text variant="label" color="textSecondary">{`${format.number(metres)} m`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    ...Shadows.card,
    position: 'absolute',
    right: Spacing.sm,
    bottom: Spacing.sm,
    borderWidth: 1,
    borderRadius: Radius.row,
  },
  inRow: { flexDirection: 'row' },
  scale: {
    position: 'absolute',
    left: Spacing.sm,
    bottom: Spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.pill,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
