import type { Book } from '../../types/records';
import { isMissingTitle } from './titles';

/** The value of the class filter that stands for a teacher's own books. */
export const OWN_CLASSES = 'ownClasses';

/** A null value turns its filter off. */
export interface BookFilters {
  /** A class's id or `OWN_CLASSES`. */
  classId: string | null;
  subjectId: string | null;
  gradeLevel: string | null;
  isTagged: boolean | null;
  isMissingTitleOnly: boolean;
}

export const EMPTY_BOOK_FILTERS: BookFilters = {
  classId: null,
  subjectId: null,
  gradeLevel: null,
  isTagged: null,
  isMissingTitleOnly: false,
};

export interface TeacherScope {
  userId: string;
  classIds: ReadonlySet<string>;
  /** The books for which the teacher has made a tag. */
  bookIds: ReadonlySet<string>;
}

/** Applies every filter but the class. `taggedIds` may be null while its filter is off. */
export function matchesDetails(
  book: Book,
  filters: BookFilters,
  taggedIds: ReadonlySet<string> | null,
): boolean {
  return (
    (filters.subjectId === null || book.subjectId === filters.subjectId) &&
    (filters.gradeLevel === null || book.gradeLevel === filters.gradeLevel) &&
    (filters.isTagged === null || taggedIds?.has(book.id) === filters.isTagged) &&
    (!filters.isMissingTitleOnly || isMissingTitle(book))
  );
}

/** A teacher's own books are those of their classes or of none, and those they added or tagged. */
export function matchesClass(
  book: Book,
  { classId }: BookFilters,
  scope: TeacherScope | null,
): boolean {
  if (!scope) {
    return classId === null || book.classId === classId;
  }
  return (
    book.classId === null ||
    book.createdBy === scope.userId ||
    scope.classIds.has(book.classId) ||
    scope.bookIds.has(book.id)
  );
}
