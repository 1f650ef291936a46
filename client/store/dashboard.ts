import type { Command } from './command';
import type { RootState } from './rootReducer';
import { selectIsOffline } from './selectors';

/** Null until a site made on this device has been sent. */
export function selectSyncedAt({ engine }: RootState, siteId: string): number | null {
  return engine.sites?.find(({ card }) => card.id === siteId)?.copy?.syncedAt ?? null;
}

/** Offline it does nothing, so a dashboard left open uses up no attempts. */
export const refreshIfOlderThan =
  (siteId: string, ageMs: number): Command =>
  async (_dispatch, getState, engine) => {
    const age = Math.abs(engine.adapters.clock.now() - (selectSyncedAt(getState(), siteId) ?? 0));
    if (age >= ageMs && !selectIsOffline(getState())) await engine.workspace.refresh();
  };
