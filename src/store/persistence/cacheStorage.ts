import size from 'lodash/size';
import sumBy from 'lodash/sumBy';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { EMPTY_CACHE, type CacheState } from '../records/cacheReducer';
import { EMPTY_TABLES, PULLED_RESOURCES, type Tables } from '../records/table';
import { readEntries, readJson, removeKeys, writeChangedEntries, writeJson } from './jsonStorage';

interface CacheManifest extends Pick<CacheState, 'position' | 'lastSyncedAt'> {
  shardCount: number;
}

function countShards(tables: Tables): number {
  return sumBy(PULLED_RESOURCES, resource => size(tables[resource]));
}

/** A damaged cache is dropped whole, and the next pull rebuilds it. */
export function loadCache(storage: KeyValueStorage, prefix: string): CacheState {
  const manifest = readJson<CacheManifest>(storage, `${prefix}manifest`);
  const tables = PULLED_RESOURCES.reduce<Tables>(
    (loaded, resource) => ({
      ...loaded,
      [resource]: readEntries(storage, `${prefix}${resource}/`),
    }),
    EMPTY_TABLES,
  );
  if (!manifest?.position || countShards(tables) !== manifest.shardCount) {
    removeKeys(storage, prefix);
    return EMPTY_CACHE;
  }
  const { position, lastSyncedAt } = manifest;
  return { tables, position, lastSyncedAt, staleTables: null };
}

/** The cursor is written last, so an interrupted save can only repeat changes, never skip them. */
export function saveCache(
  storage: KeyValueStorage,
  prefix: string,
  previous: CacheState,
  { tables, position, lastSyncedAt }: CacheState,
): void {
  for (const resource of PULLED_RESOURCES) {
    const tablePrefix = `${prefix}${resource}/`;
    writeChangedEntries(storage, tablePrefix, previous.tables[resource], tables[resource]);
  }
  const manifest: CacheManifest = { position, lastSyncedAt, shardCount: countShards(tables) };
  writeJson(storage, `${prefix}manifest`, manifest);
}
