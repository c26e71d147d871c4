import { createAction, type Action } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../types/records';
import type { StoredWorkspace } from '../persistence/workspaceStorage';

export interface Account {
  userId: string;
  email: string;
  displayName: string;
  schoolId: string | null;
}

export interface SessionState {
  account: Account | null;
  /** The account whose session ended by itself. Its outbox waits for it to sign in again. */
  expiredAccount: Account | null;
}

const SIGNED_OUT: SessionState = { account: null, expiredAccount: null };

/** Replaces the session and everything that belongs to it; every account slice handles it. */
export const accountChanged = createAction<SessionState & { workspace: StoredWorkspace | null }>(
  'session/accountChanged',
);

/** The server reports another school for this user than the one that is open. */
export const membershipReplaced = createAction<ApiSchemas['Account']>('session/membershipReplaced');

export function sessionReducer(state: SessionState = SIGNED_OUT, action: Action): SessionState {
  if (accountChanged.match(action)) {
    return { account: action.payload.account, expiredAccount: action.payload.expiredAccount };
  }
  return state;
}
