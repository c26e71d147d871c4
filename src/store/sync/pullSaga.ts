import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { fetchAccount } from '../../services/accountRequests';
import { hasErrorCode } from '../../services/ApiError';
import type { ApiClient } from '../../services/apiClient';
import { fetchFeedPage } from '../../services/syncRequests';
import { selectWorkspace } from '../selectors/session';
import { membershipReplaced } from '../session/sessionSlice';
import type { RootState } from '../types';
import { cursorExpired, pagePulled } from './syncSlice';

/** Pulls one page of the change feed and returns whether more remain. */
export function* pullPage(api: ApiClient): SagaGenerator<boolean> {
  const cursor = yield* select((state: RootState) => state.cache.position?.cursor ?? null);
  // Without a cursor the server cannot notice that the user has moved to another school.
  if (cursor === null) {
    const account = yield* call(fetchAccount, api);
    const { schoolId } = yield* select(selectWorkspace);
    if (account.member?.schoolId !== schoolId) {
      yield* put(membershipReplaced(account));
      return true;
    }
  }
  try {
    const page = yield* call(fetchFeedPage, api, cursor);
    yield* put(pagePulled({ page, receivedAt: Date.now() }));
    return page.hasMore;
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_expired')) {
      throw error;
    }
    yield* put(cursorExpired());
    return yield* call(pullPage, api);
  }
}
