import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortedIndex from 'lodash/sortedIndex';
import type { PulledResourceName, RecordTypes } from '../../types/records';
import { concatAll } from '../../utils/concatAll';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import type { RootState } from '../types';
import { createShardedSelector } from './records';

const MAX_CHUNK_SIZE = 256;

interface SortItem<T> {
  record: T;
  sortKey: string;
}

function sortIntoChunks<T>(items: SortItem<T>[]): SortItem<T>[][] {
  items.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const chunkCount = Math.ceil(items.length / MAX_CHUNK_SIZE);
  return chunk(items, Math.ceil(items.length / chunkCount));
}

/** A chunk that neither gains nor loses an item keeps its identity. */
function updateChunks<T>(
  chunks: SortItem<T>[][],
  removed: SortItem<T>[],
  added: SortItem<T>[],
): SortItem<T>[][] {
  if (chunks.length === 0) {
    return sortIntoChunks(added);
  }
  const upperBounds = chunks.slice(0, -1).map(items => items.at(-1)?.sortKey);
  const findChunkIndex = (item: SortItem<T>): number => sortedIndex(upperBounds, item.sortKey);
  const removedByChunk = groupBy(removed, findChunkIndex);
  const addedByChunk = groupBy(added, findChunkIndex);

  return chunks.flatMap((items, index) => {
    const removedItems = removedByChunk[index] ?? [];
    const addedItems = addedByChunk[index] ?? [];
    return removedItems.length + addedItems.length === 0
      ? [items]
      : sortIntoChunks([...difference(items, removedItems), ...addedItems]);
  });
}

/**
 * Creates a selector for one entry per record, in order and split into chunks. An edit replaces
 * at most two chunks, so work that is memoised per chunk is not repeated for the others.
 * `buildSortKey` must return a different key for each record.
 */
export function createSortedSelector<R extends PulledResourceName, Entry extends object>(
  resource: R,
  buildSortKey: (record: RecordTypes[R]) => string,
  buildEntry: (record: RecordTypes[R]) => Entry,
): (state: RootState) => readonly (readonly Entry[])[] {
  type Item = SortItem<RecordTypes[R]>;
  const getItem = memoizeByIdentity((record: RecordTypes[R]) => ({
    record,
    sortKey: buildSortKey(record),
  }));
  // Built after sorting, entries lie in memory in the order of a scan, which is then far faster.
  const getEntry = memoizeByIdentity((item: Item) => buildEntry(item.record));
  const getEntries = memoizeByIdentity((items: Item[]) => items.map(getEntry));
  let lastParts: Item[][] = [];
  let chunks: Item[][] = [];

  return createShardedSelector(
    resource,
    records => records.map(getItem),
    parts => {
      const oldItems = concatAll(difference(lastParts, parts));
      const newItems = concatAll(difference(parts, lastParts));
      chunks = updateChunks(chunks, difference(oldItems, newItems), difference(newItems, oldItems));
      lastParts = parts;
      return chunks.map(getEntries);
    },
  );
}
