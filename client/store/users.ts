import { createSelector } from '@reduxjs/toolkit';

import type { Invitation, User } from '@shared/schema/accounts';

import { changedFields, type Command } from './command';
import type { RootState } from './rootReducer';
import { selectUser } from './selectors';

export const selectAssignableSites = createSelector(
  (state: RootState) => state.engine.sites,
  (sites) => (sites ?? []).map(({ card }) => card).sort((a, b) => a.name.localeCompare(b.name)),
);

export const loadUsers = (): Command<User[]> => async (_dispatch, _getState, engine) =>
  engine.workspace.api.listUsers();

export const inviteUser =
  (invitation: Invitation): Command<User> =>
  (_dispatch, _getState, engine) =>
    engine.workspace.api.inviteUser(invitation);

/** Sends only what changed, so that it undoes nothing that another admin did meanwhile. */
export const editUser =
  (user: User, edited: Invitation): Command<User> =>
  async (_dispatch, getState, { workspace }) => {
    const saved = await workspace.api.editUser(user.id, changedFields<Invitation>(user, edited));
    if (saved.id === selectUser(getState())?.id) void workspace.refresh();
    return saved;
  };
