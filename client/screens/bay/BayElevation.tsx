import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Sizes } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useTheme } from '@/hooks/useTheme';
import { useBay } from '@/store/bays';
import { parsePosition } from '@shared/rules/position';
import { POSITION_PARTS } from '@shared/rules/positionParts';

import { measureElevation, spotOf, type Elevation, type RackPart } from './elevationGeometry';
import { FindingMarkers } from './FindingMarkers';
import { PartButtons } from './PartButtons';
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
  const frameRef = useRef<View>(null);
  const { width, handleLayout } = useMeasuredWidth(frameRef);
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
      ref={frameRef}
      role="group"
      aria-label={t('bay.elevation')}
      onLayout={handleLayout}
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
  halo: {
    position: 'absolute',
    width: Sizes.gloveTarget,
    height: Sizes.gloveTarget,
    borderWidth: 3,
    borderRadius: Radius.pill,
  },
  ring: { flex: 1, borderWidth: 4, borderRadius: Radius.pill },
});
