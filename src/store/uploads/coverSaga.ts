import { buffers, channel, type Channel } from 'redux-saga';
import { call, fork, put, select, take, takeEvery, type SagaGenerator } from 'typed-redux-saga';
import { buildDownloadRequest } from '../../services/apiClient';
import { selectIsOnline } from '../selectors/sync';
import type { RootState, StoreServices } from '../types';
import { coverLoaded, coverRequested } from './coversSlice';
import { getCoverReference } from './mediaFile';

const CONCURRENT_DOWNLOAD_COUNT = 3;
// More than one screen holds. Older requests are for rows that have scrolled away.
const MAX_QUEUED_DOWNLOAD_COUNT = 40;

function* downloadQueuedCovers(
  { api, platform }: StoreServices,
  queue: Channel<string>,
  activeIds: Set<string>,
): SagaGenerator<void> {
  while (true) {
    const mediaId = yield* take(queue);
    if (activeIds.has(mediaId) || (yield* select((state: RootState) => state.covers[mediaId]))) {
      continue;
    }
    activeIds.add(mediaId);
    const request = buildDownloadRequest(api, `/media/${mediaId}`);
    // A failure leaves the drawn cover in place, and `useCoverUri` asks again later.
    const file = yield* call(() =>
      platform.files.downloadFile(getCoverReference(mediaId), request).catch(() => null),
    );
    activeIds.delete(mediaId);
    if (file) {
      yield* put(coverLoaded({ mediaId, uri: file.uri }));
    }
  }
}

/** Serves each requested cover from the device, or else downloads it there. */
export function* loadRequestedCovers(services: StoreServices): SagaGenerator<void> {
  const queue = channel(buffers.sliding<string>(MAX_QUEUED_DOWNLOAD_COUNT));
  const activeIds = new Set<string>();
  for (let index = 0; index < CONCURRENT_DOWNLOAD_COUNT; index += 1) {
    yield* fork(downloadQueuedCovers, services, queue, activeIds);
  }
  yield* takeEvery(coverRequested.match, function* loadCover({ payload: mediaId }) {
    const file = yield* call(() => services.platform.files.findFile(getCoverReference(mediaId)));
    if (file) {
      yield* put(coverLoaded({ mediaId, uri: file.uri }));
    } else if (yield* select(selectIsOnline)) {
      yield* put(queue, mediaId);
    }
  });
}
