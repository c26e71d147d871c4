/** Reads records with the user's waiting edits applied. */

import type { PulledResourceName, RecordTypes } from '../../types/records';
import { addBookCascade, detachPlan, detachTag } from '../records/bookCascade';
import { createOverlay, type Overlay } from '../records/overlay';
import { findRecord, type Shard, type Table } from '../records/table';
import type { RootState } from '../types';

const OVERLAYS: { [R in PulledResourceName]: Overlay<R> } = {
  schools: createOverlay('schools'),
  members: createOverlay('members'),
  invites: createOverlay('invites'),
  classes: createOverlay('classes'),
  subjects: createOverlay('subjects'),
  students: createOverlay('students'),
  books: createOverlay('books'),
  tags: addBookCascade<'tags'>(createOverlay('tags'), detachTag),
  plans: addBookCascade<'plans'>(createOverlay('plans'), detachPlan),
  slots: createOverlay('slots'),
  entries: createOverlay('entries'),
};

export function selectServerTable<R extends PulledResourceName>(
  { cache }: RootState,
  resource: R,
): Table<RecordTypes[R]> {
  return (cache.staleTables ?? cache.tables)[resource];
}

export function selectTable<R extends PulledResourceName>(
  state: RootState,
  resource: R,
): Table<RecordTypes[R]> {
  return OVERLAYS[resource](selectServerTable(state, resource), state.outbox.mutations);
}

/** The id of a book that was merged into an existing one finds that book. */
export function selectRecord<R extends PulledResourceName>(
  state: RootState,
  resource: R,
  id: string | null | undefined,
): RecordTypes[R] | undefined {
  return id
    ? findRecord(selectTable(state, resource), state.outbox.replacedBookIds[id] ?? id)
    : undefined;
}

/**
 * Creates a selector that maps each shard and combines the results. After an edit, `mapShard`
 * runs only for the one shard that changed. Use it for books and tags.
 */
export function createShardedSelector<R extends PulledResourceName, Part, Result>(
  resource: R,
  mapShard: (records: RecordTypes[R][]) => Part,
  combineParts: (parts: Part[]) => Result,
): (state: RootState) => Result {
  const parts = new WeakMap<Shard<RecordTypes[R]>, Part>();
  let last: { table: Table<RecordTypes[R]>; result: Result } | undefined;

  const getPart = (shard: Shard<RecordTypes[R]>): Part => {
    const part = parts.get(shard) ?? mapShard(Object.values(shard));
    parts.set(shard, part);
    return part;
  };

  return state => {
    const table = selectTable(state, resource);
    if (last?.table !== table) {
      last = { table, result: combineParts(Object.values(table).map(getPart)) };
    }
    return last.result;
  };
}

/** Creates a selector for all records of a resource, in no order unless `compare` is given. */
export function createListSelector<R extends PulledResourceName>(
  resource: R,
  compare?: (first: RecordTypes[R], second: RecordTypes[R]) => number,
): (state: RootState) => RecordTypes[R][] {
  return createShardedSelector(
    resource,
    records => records,
    parts => {
      const records: RecordTypes[R][] = [];
      parts.forEach(part => records.push(...part));
      return compare ? records.sort(compare) : records;
    },
  );
}
