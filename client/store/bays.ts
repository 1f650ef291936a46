import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { rowSafety } from '@shared/rules/blocking';
import { viewBayLocations, type LocationView } from '@shared/rules/capacity';
import { bayIdOf, bayIndexOf, placeOf } from '@shared/rules/ids';
import { bayCode, hasPlace, levelCountOf, standingRows } from '@shared/rules/layout';
import { getUrgencyRank, isUnresolved } from '@shared/rules/lifecycle';
import { contentOf, rowOf, type Finding, type RowContent } from '@shared/rules/siteData';
import type { RackRow } from '@shared/schema/layout';

import { useAppSelector } from './hooks';
import type { RootState } from './rootReducer';
import { selectSiteData } from './selectors';

const NO_ROWS: RackRow[] = [];

/** In walking order. */
export function selectStandingRows(state: RootState, siteId: string): RackRow[] {
  const data = selectSiteData(state, siteId);
  return data ? standingRows(data.rows) : NO_ROWS;
}

export interface BayView {
  id: string;
  row: RackRow;
  bay: number;
  code: string;
  version: number;
  levelCount: number;
  locations: LocationView[];
  /** Worst first. */
  unresolved: Finding[];
  closed: Finding[];
  /** The bay whose High blocks this one: itself or a neighbour. */
  blockedBy: number | undefined;
}

function viewBay(
  row: RackRow,
  content: RowContent,
  bayId: string,
  locations: LocationView[],
): BayView | undefined {
  const shape = { row, bays: content.bays };
  const bay = bayIndexOf(bayId);
  if (bayId !== bayIdOf(row.id, bay) || !hasPlace(shape, placeOf(bayId))) return undefined;
  const findings = [...content.findings.values()]
    .filter((finding) => finding.bayId === bayId)
    .sort(
      (a, b) =>
        getUrgencyRank(a) - getUrgencyRank(b) || Date.parse(b.createdAt) - Date.parse(a.createdAt),
    );
  return {
    id: bayId,
    row,
    bay,
    code: bayCode(row.code, bay),
    version: content.bays.get(bay)?.version ?? 0,
    levelCount: levelCountOf(shape, bay),
    locations,
    unresolved: findings.filter(isUnresolved),
    closed: findings.filter((finding) => !isUnresolved(finding)),
    blockedBy: rowSafety(content.findings).blockedBy.get(bay),
  };
}

function selectBayLocations(state: RootState, siteId: string, bayId: string): LocationView[] {
  const data = selectSiteData(state, siteId);
  const row = data && rowOf(data, bayId);
  return row ? viewBayLocations(row, contentOf(data, bayId), bayIndexOf(bayId)) : [];
}

function areAlike(some: LocationView[], others: LocationView[]): boolean {
  return some.length === others.length && some.every((one, at) => shallowEqual(one, others[at]));
}

/** Undefined for a bay that the site does not have, or no longer has. */
export function useBay(siteId: string, bayId: string): BayView | undefined {
  const row = useAppSelector((state) => {
    const data = selectSiteData(state, siteId);
    return data && rowOf(data, bayId);
  });
  const content = useAppSelector((state) => {
    const data = selectSiteData(state, siteId);
    return data && contentOf(data, bayId);
  });
  // Most findings change no location, and the drawing is then left as it is.
  const locations = useAppSelector((state) => selectBayLocations(state, siteId, bayId), areAlike);
  return useMemo(
    () => row && content && viewBay(row, content, bayId, locations),
    [row, content, bayId, locations],
  );
}
