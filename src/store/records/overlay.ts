import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import type { PulledResourceName, RecordTypes } from '../../types/records';
import { isMutationOf, type Mutation } from '../outbox/mutation';
import { getShardKey, type Shard, type Table } from './table';

/** Returns undefined if the record does not exist afterwards. */
export function applyMutation<R extends PulledResourceName>(
  current: RecordTypes[R] | undefined,
  { operation, record, acknowledgedRevision }: Mutation<R>,
): RecordTypes[R] | undefined {
  const isAlreadyPulled =
    current && acknowledgedRevision !== undefined && current.revision >= acknowledgedRevision;
  if (isAlreadyPulled) {
    return current;
  }
  switch (operation.kind) {
    case 'create':
      return current ?? record;
    case 'update':
      return current && { ...current, ...pick(record, operation.changedFields) };
    case 'adjustCopies':
      return current && 'copies' in current
        ? { ...current, copies: current.copies + operation.delta }
        : current;
    case 'delete':
      return undefined;
  }
}

function applyMutations<R extends PulledResourceName>(
  shard: Shard<RecordTypes[R]> | undefined,
  mutations: readonly Mutation<R>[],
): Shard<RecordTypes[R]> {
  const records = { ...shard };
  for (const mutation of mutations) {
    const { id } = mutation.record;
    const record = applyMutation(records[id], mutation);
    if (record) {
      records[id] = record;
    } else {
      delete records[id];
    }
  }
  return records;
}

function haveSameItems<T>(first: readonly T[] = [], second: readonly T[] = []): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export type Overlay<R extends PulledResourceName> = (
  serverTable: Table<RecordTypes[R]>,
  mutations: readonly Mutation[],
) => Table<RecordTypes[R]>;

/**
 * Creates a function that lays the outbox over a server table. A shard, and the table, keep
 * their identity while their inputs do, which is what lets selectors memoise per shard.
 */
export function createOverlay<R extends PulledResourceName>(resource: R): Overlay<R> {
  let lastServerTable: Table<RecordTypes[R]> = {};
  let lastOutbox: readonly Mutation[] = [];
  let lastMutations: Mutation<R>[] = [];
  let lastMutationsByShard: Record<string, Mutation<R>[]> = {};
  let lastTable: Table<RecordTypes[R]> = {};

  return (serverTable, outbox) => {
    const mutations =
      outbox === lastOutbox
        ? lastMutations
        : outbox.filter(mutation => isMutationOf(mutation, resource));
    lastOutbox = outbox;
    const isUnchanged = mutations === lastMutations || haveSameItems(mutations, lastMutations);
    if (serverTable === lastServerTable && isUnchanged) {
      return lastTable;
    }

    const mutationsByShard = groupBy(mutations, mutation => getShardKey(mutation.record.id));
    const table = { ...serverTable };
    for (const [key, shardMutations] of Object.entries(mutationsByShard)) {
      const isReusable =
        serverTable[key] === lastServerTable[key] &&
        haveSameItems(shardMutations, lastMutationsByShard[key]);
      const reusedShard = isReusable ? lastTable[key] : undefined;
      table[key] = reusedShard ?? applyMutations(serverTable[key], shardMutations);
    }
    lastServerTable = serverTable;
    lastMutations = mutations;
    lastMutationsByShard = mutationsByShard;
    lastTable = table;
    return table;
  };
}
