import { createSelector } from '@reduxjs/toolkit';

import { isCreation } from '@shared/rules/dependencies';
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

/** The server can assign only the sites that it has. */
const sendNewSites =
  ({ siteIds = [] }: Invitation): Command =>
  async (_dispatch, getState, { workspace }) => {
    const isAnyUnsent = getState().engine.queue.some(
      ({ operation }) => siteIds.includes(operation.entityId) && isCreation(operation),
    );
    if (isAnyUnsent) await workspace.refresh();
  };

export const inviteUser =
  (invitation: Invitation): Command<User> =>
  async (dispatch, _getState, { workspace }) => {
    await dispatch(sendNewSites(invitation));
    return workspace.api.inviteUser(invitation);
  };

/** Sends only what changed, so that it undoes nothing that another admin did meanwhile. */
export const editUser =
  (user: User, edited: Invitation): Command<User> =>
  async (dispatch, getState, { workspace }) => {
    await dispatch(sendNewSites(edited));
    const saved = await workspace.api.editUser(user.id, changedFields<Invitation>(user, edited));
    if (saved.id === selectUser(getState())?.id) void workspace.refresh();
    return saved;
  };
