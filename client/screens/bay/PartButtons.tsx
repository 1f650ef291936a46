import { memo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { haptics } from '@/components/haptics';
import { Radius } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { partText } from '@/screens/deficiency/positionText';
import type { Rectangle } from '@shared/rules/layout';

import { partTargets, type Elevation, type RackPart } from './elevationGeometry';

interface Props {
  rack: Elevation;
  onPress: (part: RackPart) => void;
}

/** Transparent buttons over the drawing, and a highlight on the pressed or hovered one. */
export function PartButtons({ rack, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const [highlightedArea, setHighlightedArea] = useState<Rectangle | null>(null);
  return (
    <>
      {highlightedArea && (
        <View
          testID="part-highlight"
          style={[
            styles.highlight,
            getFrameStyle(highlightedArea),
            { backgroundColor: colors.primary },
          ]}
        />
      )}
      <HitAreas rack={rack} onPress={onPress} onHighlight={setHighlightedArea} />
    </>
  );
}

interface HitAreasProps extends Props {
  onHighlight: (area: Rectangle | null) => void;
}

const HitAreas = memo(function HitAreas({
  rack,
  onPress,
  onHighlight,
}: HitAreasProps): ReactElement[] {
  const { t } = useI18n();
  const clearHighlight = (): void => onHighlight(null);
  return partTargets(rack).map(({ area, ...part }) => (
    <Pressable
      key={part.componentType + part.componentPosition}
      role="button"
      aria-label={partText(t, part)}
      onPress={() => {
        haptics.tap();
        onPress(part);
      }}
      onPressIn={() => onHighlight(area)}
      onPressOut={clearHighlight}
      onHoverIn={() => onHighlight(area)}
      onHoverOut={clearHighlight}
      style={[styles.hitArea, getFrameStyle(area)]}
    />
  ));
});

function getFrameStyle({ x, y, width, height }: Rectangle): ViewStyle {
  return { left: x, top: y, width, height };
}

const styles = StyleSheet.create({
  hitArea: { position: 'absolute' },
  highlight: { position: 'absolute', opacity: 0.25, borderRadius: Radius.field },
});
