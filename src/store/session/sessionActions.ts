/** What a user does with their account. Each action rejects with an `ApiError` when refused. */

import { v4 as createUuid } from 'uuid';
import {
  fetchAccount,
  requestAccountDeletion,
  requestInviteRedemption,
  requestPasswordReset,
  requestSchoolCreation,
  requestSignIn,
  requestSignUp,
} from '../../services/accountRequests';
import { hasErrorCode } from '../../services/ApiError';
import type { ApiClient } from '../../services/apiClient';
import { requestMemberRemoval, type RemovalOptions } from '../../services/memberRequests';
import type { ApiSchemas } from '../../types/records';
import { addUnrevokedToken } from '../persistence/deviceStorage';
import { selectWorkspace } from '../selectors/session';
import type { AppThunk } from '../types';
import { revokeSession } from './revocation';
import { adoptAccount, eraseAccount, handleAccessLost } from './sessionLifecycle';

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

export function resetPassword(request: ApiSchemas['ResetPasswordRequest']): AsyncThunk {
  return startSession(api => requestPasswordReset(api, request));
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

/** `completedCode` means that an earlier attempt succeeded, but its response was lost. */
async function ignoreRepetition(request: Promise<void>, completedCode: string): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, completedCode)) {
      throw error;
    }
  }
}

/** Rejects with `last_admin` if the school would be deleted too and `deleteSchool` is false. */
export function deleteAccount(options: { deleteSchool: boolean }): AsyncThunk {
  return async (dispatch, _getState, { api }) => {
    await ignoreRepetition(requestAccountDeletion(api, options), 'account_deleted');
    await dispatch(eraseAccount());
  };
}

export function leaveSchool(options: RemovalOptions): AsyncThunk {
  return async (dispatch, getState, { api }) => {
    const { userId } = selectWorkspace(getState());
    await ignoreRepetition(requestMemberRemoval(api, userId, options), 'not_a_member');
    await dispatch(handleAccessLost('not_a_member'));
  };
}

function enterSchool(requestMembership: (api: ApiClient) => Promise<void>): AsyncThunk {
  return async (dispatch, _getState, { api }) => {
    await ignoreRepetition(requestMembership(api), 'already_a_member');
    await dispatch(adoptAccount(await fetchAccount(api)));
  };
}

export function createSchool(school: ApiSchemas['SchoolEdit']): AsyncThunk {
  return enterSchool(api => requestSchoolCreation(api, createUuid(), school));
}

export function joinSchool(inviteCode: string): AsyncThunk {
  return enterSchool(api => requestInviteRedemption(api, inviteCode));
}
