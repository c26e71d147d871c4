import { concatAll } from '../../utils/concatAll';
import { matchesClass, matchesDetails, type BookFilters, type TeacherScope } from './filters';
import type { BookGroupField } from './grouping';
import type { BookEntry, BookSearch } from './search';

export interface PartitionRules {
  filters: BookFilters;
  groupField: BookGroupField | null;
  teacherScope: TeacherScope | null;
  taggedIds: ReadonlySet<string> | null;
}

/** The books of one chunk that pass the filters. */
export interface BookPartition {
  /** Keyed by the value of the group field, or all under null when there is none. */
  groups: ReadonlyMap<string | null, readonly BookEntry[]>;
  /** The books that only the class filter hides. */
  otherClassEntries: readonly BookEntry[];
}

function appendToGroup<T>(groups: Map<string | null, T[]>, value: string | null, item: T): void {
  const items = groups.get(value);
  if (items) {
    items.push(item);
  } else {
    groups.set(value, [item]);
  }
}

export function partitionBooks(
  entries: readonly BookEntry[],
  { filters, groupField, teacherScope, taggedIds }: PartitionRules,
): BookPartition {
  const groups = new Map<string | null, BookEntry[]>();
  const otherClassEntries: BookEntry[] = [];
  for (const entry of entries.filter(({ book }) => matchesDetails(book, filters, taggedIds))) {
    if (matchesClass(entry.book, filters, teacherScope)) {
      appendToGroup(groups, groupField && entry.book[groupField], entry);
    } else {
      otherClassEntries.push(entry);
    }
  }
  return { groups, otherClassEntries };
}

export function searchPartition(partition: BookPartition, search: BookSearch): BookPartition {
  const groups = new Map<string | null, readonly BookEntry[]>();
  partition.groups.forEach((entries, value) => {
    const matches = search(entries);
    if (matches.length > 0) {
      groups.set(value, matches);
    }
  });
  return { groups, otherClassEntries: search(partition.otherClassEntries) };
}

/** Joins consecutive partitions, keeping the order of the books within each group. */
export function mergeGroups(partitions: readonly BookPartition[]): Map<string | null, BookEntry[]> {
  const listsByValue = new Map<string | null, (readonly BookEntry[])[]>();
  for (const { groups } of partitions) {
    groups.forEach((entries, value) => appendToGroup(listsByValue, value, entries));
  }
  return new Map([...listsByValue].map(([value, lists]) => [value, concatAll(lists)]));
}
