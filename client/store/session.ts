import type { Preferences } from '@/types/engine';

import type { Command } from './command';
import type { RootState } from './rootReducer';

export const startApp = (): Command => (_dispatch, _getState, engine) => engine.start();

export const offersSso = (): Command<boolean> => (_dispatch, _getState, engine) =>
  engine.offersSso();

export const requestCode =
  (email: string): Command =>
  (_dispatch, _getState, engine) =>
    engine.requestCode(email);

export const signInWithCode =
  (email: string, code: string): Command =>
  (_dispatch, _getState, engine) =>
    engine.signInWithCode(email, code);

export const signInWithSso = (): Command => (_dispatch, _getState, engine) =>
  engine.signInWithSso();

export const signOut = (): Command => (_dispatch, _getState, engine) => engine.signOut();

export const setPreferences =
  (changes: Partial<Preferences>): Command =>
  (_dispatch, _getState, engine) =>
    engine.setPreferences(changes);

export function selectPreferences({ engine }: RootState): Preferences {
  return engine.preferences;
}

export function selectAccess({ engine }: RootState): 'signedOut' | 'inactive' | 'active' {
  return engine.account?.subscription ?? 'signedOut';
}
