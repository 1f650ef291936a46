import { placeOfFinding } from '@shared/rules/layout';
import { parsePosition, sideSteps, type ComponentPosition } from '@shared/rules/position';
import type { Finding } from '@shared/rules/siteData';

import { spotOf, type Elevation } from './elevationGeometry';

/** More markers on one part would overlap adjacent parts. The list still shows every finding. */
export const MAX_MARKERS_PER_PART = 4;
const STACK_OFFSET = 18;

export interface Marker {
  finding: Finding;
  x: number;
  y: number;
}

function getMarkerPosition(finding: Finding): ComponentPosition {
  const { level, position } = placeOfFinding(finding);
  const [step] = sideSteps(finding.componentPosition);
  return {
    ...parsePosition(finding.componentPosition),
    ...(step && { side: step < 0 ? 'left' : 'right' }),
    level,
    pallet: position,
  };
}

/** Markers on the same part are offset towards the centre. `findings` must be sorted worst first. */
export function layOutMarkers(rack: Elevation, findings: readonly Finding[]): Marker[] {
  const markers: Marker[] = [];
  const markerCounts = new Map<string, number>();
  for (const finding of findings) {
    const { x, y } = spotOf(rack, finding.componentType, getMarkerPosition(finding));
    const pointKey = `${x},${y}`;
    const stackIndex = markerCounts.get(pointKey) ?? 0;
    if (stackIndex === MAX_MARKERS_PER_PART) continue;
    markerCounts.set(pointKey, stackIndex + 1);
    const direction = x > rack.width / 2 ? -1 : 1;
    markers.push({ finding, x: x + direction * stackIndex * STACK_OFFSET, y });
  }
  return markers;
}
