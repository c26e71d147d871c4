import { createSelector } from '@reduxjs/toolkit';
import { NETWORK_ERROR_CODE } from '../../services/ApiError';
import { isPending, type FailedMutation } from '../outbox/mutation';
import type { RootState } from '../types';

// One failure is usually a restart of the server, which is not worth reporting.
const REPORTED_FAILURE_COUNT = 3;

export function selectIsOnline({ sync }: RootState): boolean {
  return sync.isNetworkConnected && sync.errorCode !== NETWORK_ERROR_CODE;
}

/** Whether the server answers, but keeps failing. */
export function selectIsServerFailing(state: RootState): boolean {
  return selectIsOnline(state) && state.sync.failureCount >= REPORTED_FAILURE_COUNT;
}

/** The user's edits that the server has not confirmed. */
export const selectWaitingMutations = createSelector(
  (state: RootState) => state.outbox.mutations,
  mutations => mutations.filter(mutation => isPending(mutation) && mutation.resource !== 'events'),
);

export function selectWaitingCount(state: RootState): number {
  return selectWaitingMutations(state).length;
}

export function selectFailures(state: RootState): readonly FailedMutation[] {
  return state.outbox.failures;
}

/** How much of the change feed has been pulled, from 0 to 1. */
export function selectPullProgress({ cache: { position } }: RootState): number {
  return position ? position.revision / Math.max(position.latestRevision, 1) : 0;
}
