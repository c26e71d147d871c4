import type { BookEntry } from './search';

/** The value of the class filter that stands for a teacher's own books. */
export const OWN_CLASSES = 'ownClasses';

/** A null value turns its filter off. */
export interface BookFilters {
  /** A class's id or `OWN_CLASSES`. */
  classId: string | null;
  subjectId: string | null;
  gradeLevel: string | null;
  isTagged: boolean | null;
}

export const EMPTY_BOOK_FILTERS: BookFilters = {
  classId: null,
  subjectId: null,
  gradeLevel: null,
  isTagged: null,
};

export interface TeacherScope {
  userId: string;
  classIds: ReadonlySet<string>;
  /** The books for which the teacher has made a tag. */
  bookIds: ReadonlySet<string>;
}

/** Applies every filter but the class. A filter that is off costs no pass over `entries`. */
export function filterByDetails(
  entries: readonly BookEntry[],
  { subjectId, gradeLevel, isTagged }: BookFilters,
  taggedIds: ReadonlySet<string>,
): readonly BookEntry[] {
  let matches = entries;
  if (subjectId !== null) {
    matches = matches.filter(({ book }) => book.subjectId === subjectId);
  }
  if (gradeLevel !== null) {
    matches = matches.filter(({ book }) => book.gradeLevel === gradeLevel);
  }
  if (isTagged !== null) {
    matches = matches.filter(({ book }) => taggedIds.has(book.id) === isTagged);
  }
  return matches;
}

export function filterByClass(
  entries: readonly BookEntry[],
  classId: string | null,
): readonly BookEntry[] {
  return classId === null ? entries : entries.filter(({ book }) => book.classId === classId);
}

/** Keeps the books of the teacher's classes or of no class, and those they added or tagged. */
export function filterByTeacher(
  entries: readonly BookEntry[],
  { userId, classIds, bookIds }: TeacherScope,
): readonly BookEntry[] {
  return entries.filter(
    ({ book }) =>
      book.classId === null ||
      book.createdBy === userId ||
      classIds.has(book.classId) ||
      bookIds.has(book.id),
  );
}
