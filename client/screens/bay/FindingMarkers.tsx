import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PRIORITY_ICONS } from '@/components/PriorityBadge';
import { Radius, Shadows, Tones } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { effectivePriority } from '@shared/rules/lifecycle';
import type { Finding } from '@shared/rules/siteData';
import type { Priority } from '@shared/schema/deficiency';

import type { Elevation } from './elevationGeometry';
import { layOutMarkers } from './markerLayout';

const SIZE = 34;

interface Props {
  rack: Elevation;
  /** Worst first. */
  findings: Finding[];
}

export function FindingMarkers({ rack, findings }: Props): ReactElement[] {
  // Reversed, so that the worst marker is drawn on top.
  return layOutMarkers(rack, findings)
    .reverse()
    .map(({ finding, x, y }) => (
      <FindingMarker key={finding.id} priority={effectivePriority(finding)} x={x} y={y} />
    ));
}

interface MarkerProps {
  priority: Priority;
  x: number;
  y: number;
}

function FindingMarker({ priority, x, y }: MarkerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      testID={`marker-${priority}`}
      style={[
        styles.marker,
        { left: x - SIZE / 2, top: y - SIZE / 2 },
        { backgroundColor: colors[priority], borderColor: colors.card },
      ]}
    >
      <Icon name={PRIORITY_ICONS[priority]} size={17} color={Tones[priority].onFill} />
    </View>
  );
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
