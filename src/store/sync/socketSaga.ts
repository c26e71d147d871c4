import { buffers, eventChannel, type EventChannel } from 'redux-saga';
import { call, delay, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { ApiClient } from '../../services/apiClient';
import { openChangeSocket } from '../../services/changeSocket';
import type { RootState } from '../types';
import { computeBackoffMs } from './backoff';
import { networkChanged, syncRequested } from './syncSlice';

// A failing server can accept each socket and close it at once, which must count as a failure.
const STABLE_CONNECTION_MS = 10_000;

type SocketEvent = { type: 'change'; revision: number } | { type: 'close'; wasOpen: boolean };

const selectRevision = (state: RootState): number => state.cache.position?.revision ?? 0;

function createSocketChannel(api: ApiClient, revision: number): EventChannel<SocketEvent> {
  return eventChannel<SocketEvent>(
    emit =>
      openChangeSocket(api, {
        revision,
        onChange: changedRevision => emit({ type: 'change', revision: changedRevision }),
        onClose: wasOpen => emit({ type: 'close', wasOpen }),
      }),
    buffers.sliding(1),
  );
}

/** Requests a sync for each announced change. Returns whether the socket ever opened. */
function* listenUntilClosed(api: ApiClient): SagaGenerator<boolean> {
  const channel = createSocketChannel(api, yield* select(selectRevision));
  try {
    while (true) {
      const event = yield* take(channel);
      if (event.type === 'close') {
        return event.wasOpen;
      }
      if (event.revision !== (yield* select(selectRevision))) {
        yield* put(syncRequested());
      }
    }
  } finally {
    channel.close();
  }
}

/** Keeps a socket open while there is a network. */
export function* maintainSocket(api: ApiClient): SagaGenerator<void> {
  let failureCount = 0;
  while (true) {
    if (!(yield* select((state: RootState) => state.sync.isNetworkConnected))) {
      yield* take(networkChanged.match);
      continue;
    }
    const startedAt = Date.now();
    // After a network change the old socket can stay silent without ever closing.
    const { wasOpen } = yield* race({
      wasOpen: call(listenUntilClosed, api),
      networkChange: take(networkChanged.match),
    });
    if (wasOpen === undefined) {
      continue;
    }
    if (wasOpen) {
      // The server closes the socket when access changes; the pull finds out how.
      yield* put(syncRequested());
    }
    const wasStable = wasOpen && Date.now() - startedAt >= STABLE_CONNECTION_MS;
    failureCount = wasStable ? 0 : failureCount + 1;
    yield* race([delay(computeBackoffMs(failureCount)), take(networkChanged.match)]);
  }
}
