/**
 * Shows what the server will do to the tags and plans of a book whose deletion is in the outbox.
 * Nothing is sent for them: only the server knows whether a draft has been printed since.
 */

import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import type { LessonPlan, RecordTypes, Tag } from '../../types/records';
import type { Mutation } from '../outbox/mutation';
import type { Overlay } from './overlay';
import type { Shard, Table } from './table';

type BookIds = ReadonlySet<string>;

/** Returns `record` itself if it is unaffected, and undefined if it is deleted with its book. */
type Detach<T> = (record: T, deletedBookIds: BookIds) => T | undefined;

export function detachTag(tag: Tag, deletedBookIds: BookIds): Tag | undefined {
  if (!tag.targetId || !deletedBookIds.has(tag.targetId)) {
    return tag;
  }
  return tag.state === 'draft' ? undefined : { ...tag, state: 'archived', targetId: null };
}

export function detachPlan(plan: LessonPlan, deletedBookIds: BookIds): LessonPlan {
  const bookIds = plan.bookIds.filter(id => !deletedBookIds.has(id));
  return bookIds.length === plan.bookIds.length ? plan : { ...plan, bookIds };
}

const buildIdSet = lruMemoize((ids: string[]): BookIds => new Set(ids), isEqual);

const getDeletedBookIds = lruMemoize((outbox: readonly Mutation[]) =>
  buildIdSet(
    outbox
      .filter(({ resource, operation }) => resource === 'books' && operation.kind === 'delete')
      .map(({ record }) => record.id),
  ),
);

/** An unaffected shard keeps its identity, as it does in `overlay`. */
export function addBookCascade<R extends 'tags' | 'plans'>(
  overlay: Overlay<R>,
  detach: Detach<RecordTypes[R]>,
): Overlay<R> {
  const detachShard = weakMapMemoize((shard: Shard<RecordTypes[R]>, bookIds: BookIds) => {
    const records = Object.values(shard);
    const detached = records.map(record => detach(record, bookIds));
    const isUnaffected = detached.every((record, index) => record === records[index]);
    return isUnaffected ? shard : keyBy(compact(detached), record => record.id);
  });
  const detachTable = lruMemoize((table: Table<RecordTypes[R]>, bookIds: BookIds) =>
    bookIds.size === 0 ? table : mapValues(table, shard => detachShard(shard, bookIds)),
  );
  return (serverTable, outbox) =>
    detachTable(overlay(serverTable, outbox), getDeletedBookIds(outbox));
}
