/** Completed inspections beyond those in the offline copy. They are loaded online and not stored. */
import { createSelector } from '@reduxjs/toolkit';

import { mergePastInspections } from '@shared/rules/inspectionHistory';
import type { InspectionHistory } from '@shared/schema/inspectionHistory';

import type { Command } from './command';
import { inspectionHistoryChanged } from './inspectionHistorySlice';
import type { RootState } from './rootReducer';
import { selectSiteData } from './selectors';

export function selectInspectionHistory(
  state: RootState,
  siteId: string,
): InspectionHistory | undefined {
  return state.inspectionHistory[siteId];
}

export const selectSiteDataWithHistory = createSelector(
  [selectSiteData, selectInspectionHistory],
  (data, history) => (data && history ? mergePastInspections(data, history.items) : data),
  // Returning `data` unchanged is intended, so Reselect's identity warning is off.
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

export const loadOlderInspections =
  (siteId: string): Command =>
  async (dispatch, getState, { workspace }) => {
    const loadedItems = selectInspectionHistory(getState(), siteId)?.items ?? [];
    const page = await workspace.api.getInspectionHistory(
      siteId,
      loadedItems.at(-1)?.inspection.id,
    );
    const history = { items: [...loadedItems, ...page.items], hasMore: page.hasMore };
    dispatch(inspectionHistoryChanged({ siteId, history }));
  };
