import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { Radius, Shadows, Tones } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { placeOfFinding } from '@shared/rules/layout';
import { effectivePriority } from '@shared/rules/lifecycle';
import { parsePosition, sideSteps, type ComponentPosition } from '@shared/rules/position';
import type { Finding } from '@shared/rules/siteData';

import { spotOf, type Elevation } from './elevationGeometry';

const SIZE = 34;
const FAN_STEP = 18;

function positionOf(finding: Finding): ComponentPosition {
  const { level, position } = placeOfFinding(finding);
  const [step] = sideSteps(finding.componentPosition);
  return {
    ...parsePosition(finding.componentPosition),
    ...(step && { side: step < 0 ? 'left' : 'right' }),
    level,
    pallet: position,
  };
}

interface Props {
  rack: Elevation;
  /** Worst first. */
  findings: Finding[];
}

/** Markers on the same spot fan out towards the middle, with the worst on top. */
export function FindingMarkers({ rack, findings }: Props): ReactElement {
  const { colors } = useTheme();
  const spots = findings.map((finding) => ({
    finding,
    ...spotOf(rack, finding.componentType, positionOf(finding)),
  }));

  const markers = spots.map(({ finding, x, y }, at) => {
    const earlier = spots.slice(0, at).filter((spot) => spot.x === x && spot.y === y).length;
    const shift = Math.min(earlier * FAN_STEP, rack.width / 3) * (x > rack.width / 2 ? -1 : 1);
    const priority = effectivePriority(finding);
    return (
      <View
        key={finding.id}
        testID={`marker-${priority}`}
        style={[
          styles.marker,
          { left: x + shift - SIZE / 2, top: y - SIZE / 2 },
          { backgroundColor: colors[priority], borderColor: colors.card },
        ]}
      >
        <Icon name={PRIORITY_ICONS[priority]} size={17} color={Tones[priority].onFill} />
      </View>
    );
  });
  return <>{markers.reverse()}</>;
}

const styles = StyleSheet.create({
  marker: {
    ...Shadows.floating,
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: Radius.pill,
  },
});
