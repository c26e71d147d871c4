import difference from 'lodash/difference';
import sortedIndexBy from 'lodash/sortedIndexBy';
import type { PulledResourceName, RecordTypes } from '../../types/records';
import type { RootState } from '../types';
import { createShardedSelector } from './records';

/** Past this many changed entries, sorting again is faster than moving each one. */
const MAX_SPLICE_COUNT = 1000;

interface Sortable {
  /** Must be unique. */
  sortKey: string;
}

function compareSortKeys(first: Sortable, second: Sortable): number {
  return first.sortKey < second.sortKey ? -1 : 1;
}

function spliceSorted<Entry extends Sortable>(
  sorted: readonly Entry[],
  removed: readonly Entry[],
  added: readonly Entry[],
): Entry[] {
  const entries = sorted.slice();
  removed.forEach(entry => entries.splice(sortedIndexBy(entries, entry, 'sortKey'), 1));
  added.forEach(entry => entries.splice(sortedIndexBy(entries, entry, 'sortKey'), 0, entry));
  return entries;
}

/**
 * Creates a selector for one entry per record, ordered by `sortKey`. After an edit it builds
 * only the changed record's entry and moves it to its index by binary search.
 */
export function createSortedSelector<R extends PulledResourceName, Entry extends Sortable>(
  resource: R,
  buildEntry: (record: RecordTypes[R]) => Entry,
): (state: RootState) => readonly Entry[] {
  const entriesByRecord = new WeakMap<RecordTypes[R], Entry>();
  let lastParts: Entry[][] = [];
  let sorted: readonly Entry[] = [];

  const getEntry = (record: RecordTypes[R]): Entry => {
    const entry = entriesByRecord.get(record) ?? buildEntry(record);
    entriesByRecord.set(record, entry);
    return entry;
  };

  return createShardedSelector(
    resource,
    records => records.map(getEntry),
    parts => {
      const oldEntries = difference(lastParts, parts).flat();
      const newEntries = difference(parts, lastParts).flat();
      const removed = difference(oldEntries, newEntries);
      const added = difference(newEntries, oldEntries);
      sorted =
        removed.length + added.length > MAX_SPLICE_COUNT
          ? parts.flat().sort(compareSortKeys)
          : spliceSorted(sorted, removed, added);
      lastParts = parts;
      return sorted;
    },
  );
}
