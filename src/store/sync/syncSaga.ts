import { isAnyOf, type Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import { ApiError } from '../../services/ApiError';
import type { ApiClient } from '../../services/apiClient';
import { isPending } from '../outbox/mutation';
import { mutationsEnqueued } from '../outbox/outboxSlice';
import type { RootState, StoreServices } from '../types';
import { computeBackoffMs } from './backoff';
import { pullPage } from './pullSaga';
import { pushOutbox, resendCopyAdjustment } from './pushSaga';
import { networkChanged, syncFailed, syncRequested, syncSucceeded } from './syncSlice';

// Keeps devices in step when socket events are lost, as in a Redis outage.
const POLL_INTERVAL_MS = 60_000;

const isSyncTrigger = isAnyOf(syncRequested, mutationsEnqueued, networkChanged);

const selectHasPendingMutations = (state: RootState): boolean =>
  state.outbox.mutations.some(isPending);

function* exchangeChanges(api: ApiClient, isResuming: boolean): SagaGenerator<void> {
  yield* call(resendCopyAdjustment, api);
  // Edits made while out of touch are dated with a fresh clock offset, which a pull measures.
  let hasMore = isResuming ? yield* call(pullPage, api) : true;
  while (hasMore || (yield* select(selectHasPendingMutations))) {
    yield* call(pushOutbox, api);
    hasMore = yield* call(pullPage, api);
  }
}

/** Returns whether the device is now in step with the server. */
function* attemptSync(services: StoreServices, isResuming: boolean): SagaGenerator<boolean> {
  if (!(yield* select((state: RootState) => state.sync.isNetworkConnected))) {
    return false;
  }
  try {
    yield* call(exchangeChanges, services.api, isResuming);
    yield* put(syncSucceeded());
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      services.platform.crashReporter.recordError(error, 'sync');
    }
    yield* put(syncFailed(error instanceof ApiError ? error.code : 'internal_error'));
    return false;
  }
}

function settleRequests(triggers: readonly Action[]): void {
  triggers.filter(syncRequested.match).forEach(request => request.payload?.onSettled());
}

/** The one loop that talks to the server. Triggers that arrive during an attempt share the next. */
export function* runSyncLoop(services: StoreServices): SagaGenerator<void> {
  const triggerChannel = yield* actionChannel(isSyncTrigger, buffers.expanding<Action>());
  let triggers: Action[] = [];
  let isInStep = false;
  try {
    while (true) {
      // A request from before a network change can hang until its timeout. Repeating it is safe.
      const outcome: { isInStep?: boolean } = yield* race({
        isInStep: call(attemptSync, services, !isInStep),
        networkChange: take(networkChanged.match),
      });
      isInStep = outcome.isInStep ?? false;
      settleRequests(triggers);

      const failureCount = yield* select((state: RootState) => state.sync.failureCount);
      const { trigger } = yield* race({
        trigger: take(triggerChannel),
        timeout: delay(failureCount > 0 ? computeBackoffMs(failureCount) : POLL_INTERVAL_MS),
      });
      triggers = trigger ? [trigger, ...(yield* flush(triggerChannel))] : [];
    }
  } finally {
    settleRequests([...triggers, ...(yield* flush(triggerChannel))]);
    triggerChannel.close();
  }
}
