/** What a user does with their account. Each action rejects with an `ApiError` when refused. */

import { v4 as createUuid } from 'uuid';
import {
  fetchAccount,
  requestInviteRedemption,
  requestSchoolCreation,
  requestSignIn,
  requestSignUp,
} from '../../services/accountRequests';
import { hasErrorCode } from '../../services/ApiError';
import type { ApiClient } from '../../services/apiClient';
import type { ApiSchemas } from '../../types/records';
import { addUnrevokedToken } from '../persistence/deviceStorage';
import type { AppThunk } from '../types';
import { revokeSession } from './revocation';
import { adoptAccount, eraseAccount } from './sessionLifecycle';

type AsyncThunk = AppThunk<Promise<void>>;

function startSession(
  requestGrant: (api: ApiClient) => Promise<ApiSchemas['SessionGrant']>,
): AsyncThunk {
  return async (dispatch, _getState, { api, platform }) => {
    const grant = await requestGrant(api);
    await platform.tokenStorage.setToken(grant.token);
    api.setToken(grant.token);
    await dispatch(adoptAccount(grant));
  };
}

export function signIn(request: ApiSchemas['SignInRequest']): AsyncThunk {
  return startSession(api => requestSignIn(api, request));
}

export function signUp(request: ApiSchemas['SignUpRequest']): AsyncThunk {
  return startSession(api => requestSignUp(api, request));
}

/** Clears this device, unsent changes included, even if the server cannot be told yet. */
export function signOut(): AsyncThunk {
  return async (dispatch, _getState, { api, storage }) => {
    const token = api.getToken();
    if (token && !(await revokeSession(api))) {
      addUnrevokedToken(storage, token);
    }
    await dispatch(eraseAccount());
  };
}

function enterSchool(requestMembership: (api: ApiClient) => Promise<void>): AsyncThunk {
  return async (dispatch, _getState, { api }) => {
    try {
      await requestMembership(api);
    } catch (error) {
      // An earlier attempt succeeded, but its response was lost.
      if (!hasErrorCode(error, 'already_a_member')) {
        throw error;
      }
    }
    await dispatch(adoptAccount(await fetchAccount(api)));
  };
}

export function createSchool(school: ApiSchemas['SchoolEdit']): AsyncThunk {
  return enterSchool(api => requestSchoolCreation(api, createUuid(), school));
}

export function joinSchool(inviteCode: string): AsyncThunk {
  return enterSchool(api => requestInviteRedemption(api, inviteCode));
}
