import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { InspectionHistory } from '@shared/schema/inspectionHistory';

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
