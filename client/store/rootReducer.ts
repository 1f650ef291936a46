import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import { capacityFiltersReducer } from './capacityFilters';
import { engineChanged, engineReducer } from './engineSlice';
import { filtersReducer } from './filters';
import { findingFormsReducer } from './findingForms';
import { highPromptReducer } from './highPrompt';
import { inspectionHistoryReducer } from './inspectionHistorySlice';
import { listScrollReducer } from './listScroll';

const slices = combineReducers({
  capacityFilters: capacityFiltersReducer,
  engine: engineReducer,
  filters: filtersReducer,
  listScroll: listScrollReducer,
  findingForms: findingFormsReducer,
  highPrompt: highPromptReducer,
  inspectionHistory: inspectionHistoryReducer,
});

export type RootState = ReturnType<typeof slices>;

/** Screen state, such as a search, does not pass to the next person on a shared tablet. */
export const rootReducer: Reducer<RootState> = (state, action) => {
  const isSignedOut = engineChanged.match(action) && !action.payload.account;
  return slices(isSignedOut ? undefined : state, action);
};
