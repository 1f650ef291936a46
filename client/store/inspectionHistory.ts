/** Completed inspections beyond those in the offline copy. They are loaded online and not stored. */
import { createAction, createSelector, type Reducer } from '@reduxjs/toolkit';

import { mergePastInspections } from '@shared/rules/inspectionHistory';
import type { InspectionHistory } from '@shared/schema/inspectionHistory';

import type { Command } from './command';
import type { RootState } from './rootReducer';
import { selectSiteData } from './selectors';

type HistoryBySiteId = Record<string, InspectionHistory | undefined>;

export const inspectionHistoryChanged = createAction<{
  siteId: string;
  history: InspectionHistory | undefined;
}>('inspectionHistory/changed');

// A plain reducer: Immer would freeze every row's check table.
export const inspectionHistoryReducer: Reducer<HistoryBySiteId> = (state = {}, action) =>
  inspectionHistoryChanged.match(action)
    ? { ...state, [action.payload.siteId]: action.payload.history }
    : state;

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
