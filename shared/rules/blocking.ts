import {
  PRIORITIES,
  type ComponentType,
  type Deficiency,
  type Priority,
} from '../schema/deficiency';
import { bayIndexOf } from './ids';
import { effectivePriority, isUnresolved } from './lifecycle';
import { memoByIdentity } from './memo';
import { sideSteps } from './position';
import type { RowContent } from './siteData';

/** The parts of the frame that two neighbouring bays share. */
export const FRAME_COMPONENTS: readonly ComponentType[] = [
  'upright',
  'bracing',
  'baseplate',
  'anchor',
];

/** The bays that a High here blocks, its own first. At a row's end one may not exist. */
export function baysAtRisk(
  deficiency: Pick<Deficiency, 'bayId' | 'componentType' | 'componentPosition'>,
): number[] {
  const bay = bayIndexOf(deficiency.bayId);
  if (!FRAME_COMPONENTS.includes(deficiency.componentType)) return [bay];
  return [bay, ...sideSteps(deficiency.componentPosition).map((step) => bay + step)];
}

export interface RowSafety {
  openCounts: Record<Priority, number>;
  /** By bay index: the worst of the bay's own unresolved deficiencies. */
  worst: ReadonlyMap<number, Priority>;
  /** By bay index: the bay whose High blocks it, which is itself or a neighbour. */
  blockedBy: ReadonlyMap<number, number>;
}

export const rowSafety = memoByIdentity((findings: RowContent['findings']): RowSafety => {
  const openCounts = { high: 0, medium: 0, low: 0 };
  const worst = new Map<number, Priority>();
  const blockedBy = new Map<number, number>();
  for (const finding of findings.values()) {
    if (!isUnresolved(finding)) continue;
    const priority = effectivePriority(finding);
    const bay = bayIndexOf(finding.bayId);
    openCounts[priority] += 1;
    if (!isWorse(worst.get(bay) ?? 'low', priority)) worst.set(bay, priority);
    if (priority !== 'high') continue;
    for (const blocked of baysAtRisk(finding)) {
      if (blockedBy.get(blocked) !== blocked) blockedBy.set(blocked, bay);
    }
  }
  return { openCounts, worst, blockedBy };
});

export function isWorse(priority: Priority, than: Priority): boolean {
  return PRIORITIES.indexOf(priority) < PRIORITIES.indexOf(than);
}
