import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Engine } from '@/sync/engine';

import type { RootState } from './rootReducer';

export { problemOf } from '@/sync/problem';

export type AppDispatch = ThunkDispatch<RootState, Engine, UnknownAction>;

/** One user action. When it rejects, `problemOf` names the cause. */
export type Command<Result = void> = ThunkAction<Promise<Result>, RootState, Engine, UnknownAction>;

/** The fields of `edited` that differ from `original`, since an operation carries only those. */
export function changedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const changed = Object.entries(edited).filter(
    ([field, value]) => value !== undefined && value !== Reflect.get(original, field),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
