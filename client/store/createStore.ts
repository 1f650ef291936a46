import { configureStore, type Store } from '@reduxjs/toolkit';

import { Engine } from '@/sync/engine';
import type { EngineAdapters } from '@/types/adapters';

import type { AppDispatch } from './command';
import { engineChanged } from './engineSlice';
import { rootReducer, type RootState } from './rootReducer';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(adapters: EngineAdapters): AppStore {
  const engine = new Engine(adapters);
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    // The development checks would walk every record of a site on each action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: engine },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  engine.subscribe((state) => store.dispatch(engineChanged(state)));
  return store;
}
