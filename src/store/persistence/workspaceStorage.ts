/** A workspace is what one user keeps on this device for one school. */

import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import type { LocalValues } from '../localValuesSlice';
import type { FailedMutation, Mutation } from '../outbox/mutation';
import type { OutboxState } from '../outbox/outboxSlice';
import type { CacheState } from '../records/cacheReducer';
import type { Account } from '../session/sessionSlice';
import { loadCache, saveCache } from './cacheStorage';
import {
  FORMAT_VERSION,
  listKeys,
  readEntries,
  removeKeys,
  writeChangedEntries,
} from './jsonStorage';

export interface StoredWorkspace {
  cache: CacheState;
  outbox: Pick<OutboxState, 'mutations' | 'failures'>;
  localValues: LocalValues;
}

export function getWorkspaceId(account: Account | null): string | null {
  return account?.schoolId ? `${account.userId}/${account.schoolId}` : null;
}

/** A workspace id starts with its user's id, so `id` can be either. */
function getPrefix(id: string): string {
  return `${FORMAT_VERSION}/${id}/`;
}

export function loadWorkspace(storage: KeyValueStorage, workspaceId: string): StoredWorkspace {
  const prefix = getPrefix(workspaceId);
  return {
    cache: loadCache(storage, `${prefix}cache/`),
    outbox: {
      mutations: sortBy(readEntries<Mutation>(storage, `${prefix}mutations/`), 'sequence'),
      failures: sortBy(readEntries<FailedMutation>(storage, `${prefix}failures/`), 'editedAt'),
    },
    localValues: readEntries(storage, `${prefix}values/`),
  };
}

function saveMutations(
  storage: KeyValueStorage,
  prefix: string,
  previous: readonly Mutation[],
  next: readonly Mutation[],
): void {
  if (previous !== next) {
    // An edit only appends, so skipping the shared start keeps it quick in a long outbox.
    const sharedCount = takeWhile(next, (mutation, index) => mutation === previous[index]).length;
    const previousEntries = keyBy(previous.slice(sharedCount), 'id');
    writeChangedEntries(storage, prefix, previousEntries, keyBy(next.slice(sharedCount), 'id'));
  }
}

/** A mutation leaves storage only after its failure or its pulled record has been written. */
export function saveWorkspace(
  storage: KeyValueStorage,
  workspaceId: string,
  previous: StoredWorkspace,
  next: StoredWorkspace,
): void {
  const prefix = getPrefix(workspaceId);
  if (previous.cache !== next.cache) {
    saveCache(storage, `${prefix}cache/`, previous.cache, next.cache);
  }
  saveMutations(storage, `${prefix}failures/`, previous.outbox.failures, next.outbox.failures);
  saveMutations(storage, `${prefix}mutations/`, previous.outbox.mutations, next.outbox.mutations);
  writeChangedEntries(storage, `${prefix}values/`, previous.localValues, next.localValues);
}

export function removeWorkspaceCache(storage: KeyValueStorage, workspaceId: string): void {
  removeKeys(storage, `${getPrefix(workspaceId)}cache/`);
}

/** Removes every workspace of `userId` except `keptWorkspaceId`. Returns whether one existed. */
export function removeUserWorkspaces(
  storage: KeyValueStorage,
  userId: string,
  keptWorkspaceId: string | null,
): boolean {
  const keys = listKeys(storage, getPrefix(userId)).filter(
    key => keptWorkspaceId === null || !key.startsWith(getPrefix(keptWorkspaceId)),
  );
  keys.forEach(key => storage.remove(key));
  return keys.length > 0;
}
