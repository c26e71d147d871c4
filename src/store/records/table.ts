import type { PulledResourceName, RecordMetadata, RecordTypes } from '../../types/records';

const SHARD_KEY_LENGTH = 2;

export type Shard<T> = Readonly<Record<string, T>>;

/**
 * Records by id, split into up to 256 shards by id prefix. An edit then copies, stores and
 * re-derives one small shard, however many records there are.
 */
export type Table<T> = Readonly<Record<string, Shard<T>>>;

export type Tables = { readonly [R in PulledResourceName]: Table<RecordTypes[R]> };

export const EMPTY_TABLES: Tables = {
  schools: {},
  members: {},
  invites: {},
  classes: {},
  subjects: {},
  students: {},
  books: {},
  tags: {},
  plans: {},
  slots: {},
  entries: {},
};

export function isPulledResource(name: string): name is PulledResourceName {
  return name in EMPTY_TABLES;
}

export const PULLED_RESOURCES = Object.keys(EMPTY_TABLES).filter(isPulledResource);

export function getShardKey(id: string): string {
  return id.slice(0, SHARD_KEY_LENGTH);
}

export function findRecord<T>(table: Table<T>, id: string): T | undefined {
  return table[getShardKey(id)]?.[id];
}

/** Returns a new table that shares every untouched shard with `table`. */
export function applyTableChanges<T extends RecordMetadata>(
  table: Table<T>,
  records: readonly T[],
  deletedIds: readonly string[],
): Table<T> {
  if (records.length === 0 && deletedIds.length === 0) {
    return table;
  }
  const copiedShards: Record<string, Record<string, T>> = {};
  const getWritableShard = (id: string): Record<string, T> => {
    const key = getShardKey(id);
    return (copiedShards[key] ??= { ...table[key] });
  };
  for (const id of deletedIds) {
    if (findRecord(table, id)) {
      delete getWritableShard(id)[id];
    }
  }
  for (const record of records) {
    getWritableShard(record.id)[record.id] = record;
  }
  return { ...table, ...copiedShards };
}
