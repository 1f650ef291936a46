import { createAction, type Reducer } from '@reduxjs/toolkit';

import { STARTING_STATE } from '@/sync/engine';
import type { EngineState } from '@/types/engine';

export const engineChanged = createAction<EngineState>('engine/changed');

// A plain reducer: Immer would walk and freeze every record of a site.
export const engineReducer: Reducer<EngineState> = (state = STARTING_STATE, action) =>
  engineChanged.match(action) ? action.payload : state;
