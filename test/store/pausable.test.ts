import { configureStore } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';

import { pausable } from '@/store/pausable';

function watchedCounter() {
  const store = configureStore({
    reducer: (count = 0, { type }) => count + Number(type === 'add'),
  });
  const view = pausable(store);
  const seen = [];
  const unsubscribe = view.subscribe(() => seen.push(view.getState()));
  return { store, view, seen, unsubscribe, add: () => view.dispatch({ type: 'add' }) };
}

test('a paused view holds still while its actions reach the store', () => {
  const { store, view, seen, add } = watchedCounter();
  add();
  view.setPaused(true);
  add();
  expect([store.getState(), view.getState(), seen]).toEqual([2, 1, [1]]);
});

test('a resumed view catches up in one notification', () => {
  const { view, seen, add } = watchedCounter();
  view.setPaused(true);
  add();
  add();
  view.setPaused(false);
  expect(seen).toEqual([2]);
});

test('a listener that left hears neither changes nor a resume', () => {
  const { view, seen, unsubscribe, add } = watchedCounter();
  unsubscribe();
  add();
  view.setPaused(true);
  view.setPaused(false);
  expect(seen).toEqual([]);
});
