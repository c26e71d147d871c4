/** Opens and closes an account on this device. */

import type { ApiSchemas } from '../../types/records';
import {
  loadAccount,
  removeAccount,
  removeExpiredToken,
  saveAccount,
  saveExpiredToken,
} from '../persistence/deviceStorage';
import {
  getWorkspaceId,
  loadWorkspace,
  removeUserWorkspaces,
  removeWorkspaceCache,
} from '../persistence/workspaceStorage';
import type { AppThunk } from '../types';
import { accountChanged, type Account } from './sessionSlice';

function openAccount(account: Account): AppThunk {
  return (dispatch, _getState, { storage }) => {
    const workspaceId = getWorkspaceId(account);
    const workspace = workspaceId ? loadWorkspace(storage, workspaceId) : null;
    saveAccount(storage, account);
    dispatch(accountChanged({ account, expiredAccount: null, workspace }));
  };
}

/** Opens the account as the server describes it, erasing a school that it no longer belongs to. */
export function adoptAccount(source: ApiSchemas['Account']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform, storage }) => {
    const { userId, email, displayName, member } = source;
    const account = { userId, email, displayName, schoolId: member?.schoolId ?? null };
    removeExpiredToken(storage, userId);
    dispatch(openAccount(account));
    if (removeUserWorkspaces(storage, userId, getWorkspaceId(account))) {
      await platform.files.deleteAllFiles();
    }
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform, storage }) => {
    const account = loadAccount(storage);
    const token = await platform.tokenStorage.getToken();
    if (account && token) {
      api.setToken(token);
      dispatch(openAccount(account));
    } else {
      dispatch(accountChanged({ account: null, expiredAccount: account, workspace: null }));
    }
  };
}

/** Signs out on this device and leaves nothing of the account behind. */
export function eraseAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform, storage }) => {
    // Read from storage, because the session can expire while a sign-out awaits the server.
    const account = loadAccount(storage);
    api.setToken(null);
    dispatch(accountChanged({ account: null, expiredAccount: null, workspace: null }));
    removeAccount(storage);
    if (account) {
      removeUserWorkspaces(storage, account.userId, null);
      removeExpiredToken(storage, account.userId);
    }
    // A user without a school has files too: the download of their data.
    await Promise.all([
      account && platform.files.deleteAllFiles(),
      platform.tokenStorage.clearToken(),
    ]);
  };
}

/**
 * Keeps the outbox for the user's next sign-in. The cache goes, because an expired token
 * never learns that its user was removed from the school.
 */
function expireSession(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform, storage }) => {
    const token = api.getToken();
    if (token) {
      saveExpiredToken(storage, account.userId, token);
    }
    api.setToken(null);
    dispatch(accountChanged({ account: null, expiredAccount: account, workspace: null }));
    const workspaceId = getWorkspaceId(account);
    if (workspaceId) {
      removeWorkspaceCache(storage, workspaceId);
    }
    await platform.tokenStorage.clearToken();
  };
}

/** Reacts to an error for which `ApiError.isAccessLost` is true. */
export function handleAccessLost(code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { account } = getState().session;
    if (!account) {
      return;
    }
    if (code === 'account_deleted') {
      await dispatch(eraseAccount());
    } else if (code === 'not_a_member') {
      await dispatch(adoptAccount({ ...account, member: null }));
    } else {
      await dispatch(expireSession(account));
    }
  };
}
