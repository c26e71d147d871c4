import { requestSignOut } from '../../services/accountRequests';
import { ApiError } from '../../services/ApiError';
import { createApiClient, type ApiClient } from '../../services/apiClient';
import { loadUnrevokedTokens, removeUnrevokedToken } from '../persistence/deviceStorage';
import type { StoreServices } from '../types';

/** Ends the session of `api` on the server. Returns false if that must be tried again later. */
export async function revokeSession(api: ApiClient): Promise<boolean> {
  try {
    await requestSignOut(api);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return !error.isRetryable;
  }
}

/** Ends the sessions that were signed out while the server could not be reached. */
export async function revokeSignedOutSessions({ api, storage }: StoreServices): Promise<void> {
  for (const token of loadUnrevokedTokens(storage)) {
    // A client of its own, because another user may be signed in by now.
    const sessionApi = createApiClient(api.baseUrl);
    sessionApi.setToken(token);
    if (await revokeSession(sessionApi)) {
      removeUnrevokedToken(storage, token);
    }
  }
}
