import type { Middleware } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import type { CacheState } from '../records/cacheReducer';
import { selectWorkspaceId } from '../selectors/session';
import { accountChanged } from '../session/sessionSlice';
import type { RootState } from '../types';
import { savePreferences } from './deviceStorage';
import { saveWorkspace, type StoredWorkspace } from './workspaceStorage';

// Each page of a long pull touches every shard, so the cache is saved after the last page.
function isPullComplete({ position }: CacheState): boolean {
  return position !== null && position.revision === position.latestRevision;
}

/** Saves synchronously, so an edit is on disk before `dispatch` returns. Must be added last. */
export function createPersistenceMiddleware(
  storage: KeyValueStorage,
): Middleware<object, RootState> {
  return ({ getState }) => {
    let saved: StoredWorkspace | undefined;

    return next => action => {
      const previousPreferences = getState().preferences;
      const result = next(action);
      const state = getState();

      if (state.preferences !== previousPreferences) {
        savePreferences(storage, state.preferences);
      }
      const workspaceId = selectWorkspaceId(state);
      if (accountChanged.match(action)) {
        saved = action.payload.workspace ?? undefined;
      } else if (workspaceId && saved) {
        const cache = isPullComplete(state.cache) ? state.cache : saved.cache;
        const workspace = { cache, outbox: state.outbox, localValues: state.localValues };
        saveWorkspace(storage, workspaceId, saved, workspace);
        saved = workspace;
      }
      return result;
    };
  };
}
