import { isAnyOf } from '@reduxjs/toolkit';
import {
  all,
  call,
  delay,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import { selectWorkspaceId } from './selectors/session';
import { eraseDeletedAccounts } from './session/deletedAccounts';
import { revokeSignedOutSessions } from './session/revocation';
import { adoptAccount } from './session/sessionLifecycle';
import { accountChanged, membershipReplaced } from './session/sessionSlice';
import { maintainSocket } from './sync/socketSaga';
import { runSyncLoop } from './sync/syncSaga';
import { networkChanged, syncRequested } from './sync/syncSlice';
import type { AppDispatch, StoreServices } from './types';
import { loadRequestedCovers } from './uploads/coverSaga';
import { runUploadLoop } from './uploads/uploadSaga';

const RESTART_DELAY_MS = 2000;

/** Without the sync loop, a caller of `synchronize` would wait forever. */
function* settleSyncRequests(): SagaGenerator<void> {
  while (true) {
    const request = yield* take(syncRequested.match);
    request.payload?.onSettled();
  }
}

/** Runs while a school is open, and starts again after an unexpected failure. */
function* runWorkspace(services: StoreServices): SagaGenerator<void> {
  while (yield* select(selectWorkspaceId)) {
    try {
      yield* all([
        call(runSyncLoop, services),
        call(maintainSocket, services.api),
        call(runUploadLoop, services),
        call(loadRequestedCovers, services),
      ]);
    } catch (error) {
      services.platform.crashReporter.recordError(error, 'workspace_saga');
      yield* race([delay(RESTART_DELAY_MS), call(settleSyncRequests)]);
    }
  }
}

export function* rootSaga(services: StoreServices, dispatch: AppDispatch): SagaGenerator<void> {
  yield* takeLatest(accountChanged.match, runWorkspace, services);
  yield* takeEvery(isAnyOf(accountChanged, networkChanged), () => {
    revokeSignedOutSessions(services).catch((error: unknown) =>
      services.platform.crashReporter.recordError(error, 'revoke_sessions'),
    );
    dispatch(eraseDeletedAccounts()).catch((error: unknown) =>
      services.platform.crashReporter.recordError(error, 'erase_deleted_accounts'),
    );
  });
  yield* takeEvery(membershipReplaced.match, action => {
    dispatch(adoptAccount(action.payload)).catch((error: unknown) =>
      services.platform.crashReporter.recordError(error, 'membership_replaced'),
    );
  });
}
