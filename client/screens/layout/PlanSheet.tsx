import { Fragment, memo, useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { getRectanglePath } from '@/components/svgPaths';
import { Fonts, Tones, Typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Rectangle } from '@shared/rules/layout';
import type { Site } from '@shared/schema/layout';

import { bayShapes } from './bayShapes';
import { sheetOf, toScreen, type Camera, type Size } from './camera';
import { PlanFloor } from './PlanFloor';
import { placeRows, type PlanRow } from './planRows';
import { grown, rowLabels } from './rowLabels';

/** With more rows than this on the sheet, marks and labels wait until the camera rests. */
const MOST_DETAILED_IN_MOTION = 50;

interface Props {
  site: Site;
  view: Size;
  camera: Camera;
  isMoving: boolean;
  rows: readonly PlanRow[];
  /** In metres. */
  selection: Rectangle | undefined;
}

/**
 * The plan as one camera sees it, on a sheet a little larger than the view. The sheet undoes that
 * camera, and its parent applies the live one, so a fresh drawing takes over without a jump.
 */
export const PlanSheet = memo(function PlanSheet({
  site,
  view,
  camera,
  isMoving,
  rows,
  selection,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { x, y, width, height } = sheetOf(view);
  const { shapes, labels } = useMemo(() => {
    const placed = placeRows(rows, camera, view);
    const hasDetail = !isMoving || placed.length <= MOST_DETAILED_IN_MOTION;
    return {
      shapes: bayShapes(placed, sheetOf(view), hasDetail),
      labels: hasDetail ? rowLabels(placed) : [],
    };
  }, [rows, camera, view, isMoving]);
  const plates = labels.filter(({ isOnRacks }) => isOnRacks);
  const transform = [
    { scale: 1 / camera.scale },
    { translateX: x - camera.x },
    { translateY: y - camera.y },
  ];

  return (
    <View style={[styles.sheet, { width, height, transform }]}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        <PlanFloor site={site} view={view} camera={camera} />
        <G fontFamily={Fonts.bold} fontSize={Typography.label.fontSize}>
          {[...shapes.tones].map(([tone, { boxes, marks, digits }]) => (
            <Fragment key={tone}>
              <Path d={boxes} fill={colors[Tones[tone].fill]} />
              <Path d={marks} fill={colors[Tones[tone].onFill]} />
              {digits.text !== '' && (
                <Text x={digits.x} y={digits.y} fill={colors[Tones[tone].onFill]}>
                  {digits.text}
                </Text>
              )}
            </Fragment>
          ))}
          <Path
            d={shapes.blockedOutlines}
            fill="none"
            stroke={colors.high}
            strokeWidth={camera.scale > 12 ? 2 : 1}
          />
          <Path d={plates.map(getRectanglePath).join('')} fill={colors.primary} />
          {labels.map((label, at) => (
            <Text
              key={at}
              x={label.x + label.width / 2}
              y={label.y + label.height / 2 + 4}
              textAnchor="middle"
              fill={label.isOnRacks ? colors.onPrimary : colors.primaryText}
            >
              {label.code}
            </Text>
          ))}
        </G>
        {selection && (
          <Rect
            {...grown(toScreen(camera, selection), 1.5)}
            rx={2}
            fill={colors.primary}
            fillOpacity={0.2}
            stroke={colors.primaryText}
            strokeWidth={2.5}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    transformOrigin: 'left top',
    // A layer of its own, which a browser moves without painting it again.
    ...Platform.select({ web: { willChange: 'transform' } }),
  },
});
