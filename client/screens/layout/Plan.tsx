import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { haptics } from '@/components/haptics';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import type { BayAddress } from '@shared/rules/baySearch';
import { rowRectangle } from '@shared/rules/layout';
import { boundsOfRows } from '@shared/rules/rowBlock';
import type { RackRow, RackRowFields, Site } from '@shared/schema/layout';

import { buttonsEdge, CLOSEST_SCALE, zoomed, type Point, type Size } from './camera';
import { DraggedRow } from './DraggedRow';
import { bayAt } from './hitTest';
import { ScaleBar, ZoomButtons } from './PlanControls';
import type { PlanRow } from './planRows';
import { PlanSheet } from './PlanSheet';
import { useBrowserInput } from './useBrowserInput';
import { useCamera } from './useCamera';
import { usePlanGestures } from './usePlanGestures';

/** A tap cannot mean one bay when bays are narrower than this, in points, so it zooms in. */
const NARROWEST_TAPPED_BAY = 7;
const TAP_ZOOM = 5;

interface Props {
  site: Site;
  rows: readonly PlanRow<RackRow>[];
  /** What fills the view until the user moves it. */
  frame: 'racks' | 'site';
  /** Rows that a form would make. */
  proposed?: readonly RackRowFields[];
  /** The row that can be dragged. */
  selected?: RackRow;
  /** Without an address, the tap fell on open floor. */
  onTap?: (address: BayAddress | undefined) => void;
  onDrop?: (metres: Point) => void;
}

export function Plan(props: Props): ReactElement {
  const { colors } = useTheme();
  const [view, setView] = useState<Size>();

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    const isSame = width === view?.width && height === view.height;
    if (width > 0 && height > 0 && !isSame) setView({ width, height });
  };

  return (
    <View onLayout={handleLayout} style={[styles.window, { backgroundColor: colors.page }]}>
      {view && <MeasuredPlan {...props} view={view} />}
    </View>
  );
}

function MeasuredPlan(props: Props & { view: Size }): ReactElement {
  const { site, rows, frame, proposed, selected, onTap, onDrop, view } = props;
  const { t } = useI18n();
  const shown = useMemo(
    (): PlanRow[] => [...(proposed ?? []).map((row) => ({ row, proposed: true })), ...rows],
    [rows, proposed],
  );
  const racks = useMemo(() => shown[0] && boundsOfRows(shown.map(({ row }) => row)), [shown]);
  // Rows that reach past the walls must stay in reach too.
  const width = Math.max(site.widthM, racks ? racks.x + racks.width : 0);
  const height = Math.max(site.depthM, racks ? racks.y + racks.height : 0);
  const stage = useMemo(() => ({ view, site: { width, height } }), [view, width, height]);
  const subject = (frame === 'racks' && racks) || { x: 0, y: 0, width, height };
  const { drawn, isMoving, controls } = useCamera(stage, subject);
  const { live, glideTo } = controls;

  const handleTap = useCallback(
    (point: Point): void => {
      const camera = live.get();
      const address = bayAt(
        rows.map(({ row }) => row),
        camera,
        point,
      );
      const bayWidth = address
        ? (address.row.lengthM / address.row.bayCount) * camera.scale
        : Infinity;
      if (bayWidth < NARROWEST_TAPPED_BAY && camera.scale < CLOSEST_SCALE) {
        return glideTo(zoomed(stage, camera, TAP_ZOOM, point));
      }
      if (address) haptics.tap();
      onTap?.(address);
    },
    [rows, stage, live, glideTo, onTap],
  );
  const selection = useMemo(() => selected && rowRectangle(selected), [selected]);
  const { gesture, drag } = usePlanGestures({
    controls,
    movable: selection,
    onTap: handleTap,
    onDrop,
  });
  const surface = useBrowserInput(controls);
  const following = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <View ref={surface} style={styles.window}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('layout.plan')}
            collapsable={false}
            style={styles.window}
          >
            <Animated.View aria-hidden style={[styles.world, following]}>
              <PlanSheet
                site={site}
                view={view}
                camera={drawn}
                isMoving={isMoving}
                rows={shown}
                selection={selection}
              />
            </Animated.View>
            {selection && <DraggedRow camera={drawn} row={selection} drag={drag} />}
          </View>
        </GestureDetector>
      </View>
      {buttonsEdge(view) && (
        <>
          {!isMoving && <ScaleBar scale={drawn.scale} />}
          <ZoomButtons controls={controls} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  world: { flex: 1, transformOrigin: 'left top', pointerEvents: 'none' },
});
