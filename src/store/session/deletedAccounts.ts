import { fetchAccount } from '../../services/accountRequests';
import { ApiError } from '../../services/ApiError';
import { createApiClient } from '../../services/apiClient';
import { loadExpiredTokens, removeExpiredToken } from '../persistence/deviceStorage';
import { removeUserWorkspaces } from '../persistence/workspaceStorage';
import type { AppThunk } from '../types';
import { eraseAccount } from './sessionLifecycle';

async function isAccountDeleted(baseUrl: string, token: string): Promise<boolean> {
  const sessionApi = createApiClient(baseUrl);
  sessionApi.setToken(token);
  try {
    await fetchAccount(sessionApi);
    return false;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return error.code === 'account_deleted';
  }
}

/** Erases what an expired session left on this device once its user has deleted their data. */
export function eraseDeletedAccounts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, storage }) => {
    for (const [userId, token] of Object.entries(loadExpiredTokens(storage))) {
      if (!(await isAccountDeleted(api.baseUrl, token))) {
        continue;
      }
      removeUserWorkspaces(storage, userId, null);
      removeExpiredToken(storage, userId);
      if (getState().session.expiredAccount?.userId === userId) {
        await dispatch(eraseAccount());
      }
    }
  };
}
