import { concatAll } from '../../utils/concatAll';
import { compareNames } from '../text';
import type { BookEntry } from './search';

export const BOOK_GROUP_FIELDS = ['classId', 'subjectId', 'gradeLevel'] as const;
export type BookGroupField = (typeof BOOK_GROUP_FIELDS)[number];

const UNASSIGNED_TITLES: Record<BookGroupField, string> = {
  classId: 'No class',
  subjectId: 'No subject',
  gradeLevel: 'No grade',
};

export interface BookGroup {
  key: string;
  title: string;
  entries: readonly BookEntry[];
}

/** Formats "4" as "Grade 4", and leaves a name such as "Year 4" or "Reception" as it is. */
export function formatGrade(gradeLevel: string): string {
  return /^\d+$/.test(gradeLevel) ? `Grade ${gradeLevel}` : gradeLevel;
}

/** Orders the groups by title, with the books that have no value for `field` last. */
export function buildBookGroups(
  entriesByValue: ReadonlyMap<string | null, readonly BookEntry[]>,
  field: BookGroupField,
  namesById: ReadonlyMap<string, string>,
): BookGroup[] {
  const getTitle = (value: string | null): string => {
    const title = value && (field === 'gradeLevel' ? formatGrade(value) : namesById.get(value));
    return title || UNASSIGNED_TITLES[field];
  };
  return [...entriesByValue]
    .sort(
      ([first], [second]) =>
        Number(first === null) - Number(second === null) ||
        compareNames(getTitle(first), getTitle(second)),
    )
    .map(([value, entries]) => ({
      key: `${field}:${value}`,
      title: getTitle(value),
      entries,
    }));
}

export type BookListItem = BookGroup | BookEntry;

/** Lists each group's heading, followed by its books unless it is collapsed. */
export function flattenGroups(
  groups: readonly BookGroup[],
  collapsedKeys: readonly string[],
): BookListItem[] {
  return concatAll<BookListItem>(
    groups.flatMap(group => [[group], collapsedKeys.includes(group.key) ? [] : group.entries]),
  );
}
