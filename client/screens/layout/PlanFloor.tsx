import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { Site } from '@shared/schema/layout';

import { sheetOf, toScreen, type Camera, type Size } from './camera';

const GRID_STEPS_M = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const LEAST_SQUARE = 44;

export function gridStepM(scale: number): number {
  return GRID_STEPS_M.find((step) => step * scale >= LEAST_SQUARE) ?? 1000;
}

interface Props {
  site: Site;
  view: Size;
  camera: Camera;
}

/** The site's walls, with a grid over the part of its floor that is on the sheet. */
export function PlanFloor({ site, view, camera }: Props): ReactElement {
  const { colors } = useTheme();
  const floor = toScreen(camera, { x: 0, y: 0, width: site.widthM, height: site.depthM });
  const sheet = sheetOf(view);
  const square = gridStepM(camera.scale) * camera.scale;
  const left = Math.max(floor.x, sheet.x);
  const top = Math.max(floor.y, sheet.y);
  const right = Math.min(floor.x + floor.width, sheet.x + sheet.width);
  const bottom = Math.min(floor.y + floor.height, sheet.y + sheet.height);

  const lines = (origin: number, from: number, to: number): number[] => {
    const first = from + square - ((from - origin) % square);
    const length = Math.max(0, Math.ceil((to - first) / square));
    return Array.from({ length }, (_, at) => Math.round(first + at * square) + 0.5);
  };
  const grid = [
    ...lines(floor.x, left, right).map((x) => `M${x} ${top}V${bottom}`),
    ...lines(floor.y, top, bottom).map((y) => `M${left} ${y}H${right}`),
  ];

  return (
    <>
      <Rect testID="plan-floor" {...floor} fill={colors.card} />
      <Path d={grid.join('')} stroke={colors.hairline} strokeOpacity={0.55} />
      <Rect {...floor} fill="none" stroke={colors.none} strokeWidth={2} />
    </>
  );
}
