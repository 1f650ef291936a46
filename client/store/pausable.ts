import type { Store } from '@reduxjs/toolkit';

export interface PausableStore extends Store {
  setPaused(isPaused: boolean): void;
}

/** A view of a store that can hold its state still. Actions always reach the real store. */
export function pausable(store: Store): PausableStore {
  const listeners = new Set<() => void>();
  let held: { state: unknown } | null = null;

  return {
    ...store,
    getState: () => (held ? held.state : store.getState()),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => held ?? listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused(isPaused) {
      held = isPaused ? { state: store.getState() } : null;
      if (!isPaused) for (const listener of listeners) listener();
    },
  };
}
