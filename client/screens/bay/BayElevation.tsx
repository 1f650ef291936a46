import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { Radius, Sizes } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useTheme } from '@/hooks/useTheme';
import { partText } from '@/screens/deficiency/positionText';
import { useBay } from '@/store/bays';
import { parsePosition } from '@shared/rules/position';
import { POSITION_PARTS } from '@shared/rules/positionParts';

import {
  measureElevation,
  partTargets,
  spotOf,
  type Elevation,
  type PartTarget,
  type RackPart,
} from './elevationGeometry';
import { FindingMarkers } from './FindingMarkers';
import { RackDrawing } from './RackDrawing';

const WIDEST = 600;

interface Props {
  siteId: string;
  bayId: string;
  selected?: RackPart;
  onPressPart: (part: RackPart) => void;
}

/** The bay as seen from the aisle. It takes the width on offer and sets its own height. */
export function BayElevation({ siteId, bayId, selected, onPressPart }: Props): ReactElement {
  const { t } = useI18n();
  const view = useBay(siteId, bayId);
  const [width, setWidth] = useState(0);
  const levelCount = view?.levelCount;
  const positionCount = view?.row.positionCount;
  const rack = useMemo(
    () =>
      levelCount && positionCount
        ? measureElevation(width || WIDEST, levelCount, positionCount)
        : undefined,
    [width, levelCount, positionCount],
  );

  return (
    <View
      role="group"
      aria-label={t('bay.elevation')}
      onLayout={({ nativeEvent: { layout } }) => setWidth(Math.floor(layout.width))}
      style={[styles.frame, { height: rack?.height }]}
    >
      {view && rack && width > 0 && (
        <>
          <View aria-hidden style={styles.picture}>
            <RackDrawing rack={rack} locations={view.locations} blocked={!!view.blockedBy} />
            {selected && <SelectionRing rack={rack} part={selected} />}
            <FindingMarkers rack={rack} findings={view.unresolved} />
          </View>
          <PartButtons rack={rack} onPress={onPressPart} />
        </>
      )}
    </View>
  );
}

interface PartButtonProps {
  target: PartTarget;
  onPress: (part: RackPart) => void;
}

function PartButtons({
  rack,
  onPress,
}: Pick<PartButtonProps, 'onPress'> & { rack: Elevation }): ReactElement {
  return (
    <>
      {partTargets(rack).map((target) => (
        <PartButton
          key={target.componentType + target.componentPosition}
          target={target}
          onPress={onPress}
        />
      ))}
    </>
  );
}

function PartButton({ target: { area, ...part }, onPress }: PartButtonProps): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const [isLit, setLit] = useState(false);
  return (
    <Touchable
      aria-label={partText(t, part)}
      onPress={() => onPress(part)}
      onPressIn={() => setLit(true)}
      onPressOut={() => setLit(false)}
      onHoverIn={() => setLit(true)}
      onHoverOut={() => setLit(false)}
      style={[styles.target, { left: area.x, top: area.y, width: area.width, height: area.height }]}
    >
      {isLit && <View style={[styles.light, { backgroundColor: colors.primary }]} />}
    </Touchable>
  );
}

function SelectionRing({ rack, part }: { rack: Elevation; part: RackPart }): ReactElement | null {
  const { colors } = useTheme();
  const position = parsePosition(part.componentPosition) ?? {};
  const telling = POSITION_PARTS[part.componentType].includes('side') ? 'side' : 'level';
  if (!position[telling]) return null;
  const { x, y } = spotOf(rack, part.componentType, position);
  const place = { left: x - Sizes.gloveTarget / 2, top: y - Sizes.gloveTarget / 2 };
  return (
    <View style={[styles.halo, place, { borderColor: colors.card }]}>
      <View style={[styles.ring, { borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
  picture: { position: 'absolute', pointerEvents: 'none' },
  target: { position: 'absolute' },
  // It goes out as the button is released, and a browser drops a click whose target has gone.
  light: { flex: 1, opacity: 0.25, borderRadius: Radius.field, pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    width: Sizes.gloveTarget,
    height: Sizes.gloveTarget,
    borderWidth: 3,
    borderRadius: Radius.pill,
  },
  ring: { flex: 1, borderWidth: 4, borderRadius: Radius.pill },
});
