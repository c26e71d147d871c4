import type { Action } from '@reduxjs/toolkit';
import type { FeedPage } from '../../services/syncRequests';
import type { PulledResourceName, RecordTypes } from '../../types/records';
import { accountChanged } from '../session/sessionSlice';
import { cursorExpired, pagePulled } from '../sync/syncSlice';
import { applyTableChanges, EMPTY_TABLES, PULLED_RESOURCES, type Tables } from './table';

/** How far the cache has followed the server's change feed. */
interface FeedPosition {
  cursor: string;
  revision: number;
  latestRevision: number;
}

/** The server's records. Only a pull writes them; edits are laid over them when read. */
export interface CacheState {
  tables: Tables;
  position: FeedPosition | null;
  /** Device time of the last complete pull, or null before the first. */
  lastSyncedAt: number | null;
  /** After the cursor expires, screens keep reading these until the new pull is complete. */
  staleTables: Tables | null;
}

export const EMPTY_CACHE: CacheState = {
  tables: EMPTY_TABLES,
  position: null,
  lastSyncedAt: null,
  staleTables: null,
};

type Changes = { [R in PulledResourceName]: RecordTypes[R][] };

function applyResourceChanges<R extends PulledResourceName>(
  tables: Tables,
  resource: R,
  page: FeedPage,
): Tables {
  const changes: Changes = page.changes;
  const table = applyTableChanges<RecordTypes[R]>(
    tables[resource],
    changes[resource],
    page.deletedIds[resource] ?? [],
  );
  return table === tables[resource] ? tables : { ...tables, [resource]: table };
}

// Written without createSlice: Immer would proxy and freeze every one of 50,000 records.
export function cacheReducer(state: CacheState = EMPTY_CACHE, action: Action): CacheState {
  if (accountChanged.match(action)) {
    return action.payload.workspace?.cache ?? EMPTY_CACHE;
  }
  if (cursorExpired.match(action)) {
    const staleTables = state.staleTables ?? state.tables;
    return { ...state, tables: EMPTY_TABLES, position: null, staleTables };
  }
  if (pagePulled.match(action)) {
    const { page, receivedAt } = action.payload;
    const { cursor, revision, latestRevision, hasMore } = page;
    return {
      tables: PULLED_RESOURCES.reduce(
        (tables, resource) => applyResourceChanges(tables, resource, page),
        state.tables,
      ),
      position: { cursor, revision, latestRevision },
      lastSyncedAt: hasMore ? state.lastSyncedAt : receivedAt,
      staleTables: hasMore ? state.staleTables : null,
    };
  }
  return state;
}
