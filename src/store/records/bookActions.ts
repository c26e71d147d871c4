import { getGradeForClass } from '../../domain/books/bookForm';
import type { BookDependents } from '../../domain/books/deletion';
import type { Book } from '../../types/records';
import { selectPlans } from '../selectors/plans';
import { createListSelector, selectRecord } from '../selectors/records';
import type { AppThunk, RootState } from '../types';
import { updateRecords } from './recordActions';

const selectTags = createListSelector('tags');

export function selectBookDependents(state: RootState, books: readonly Book[]): BookDependents {
  const bookIds = new Set(books.map(book => book.id));
  const tags = selectTags(state).filter(tag => tag.targetId && bookIds.has(tag.targetId));
  return {
    draftTags: tags.filter(tag => tag.state === 'draft'),
    printedTags: tags.filter(tag => tag.state === 'printed'),
    plans: selectPlans(state).filter(plan => plan.bookIds.some(id => bookIds.has(id))),
  };
}

/** An undefined field is left as it is on each book. */
export type BookDestination = Partial<Pick<Book, 'classId' | 'subjectId'>>;

export function moveBooks(books: readonly Book[], destination: BookDestination): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const nextClass = selectRecord(state, 'classes', destination.classId);
    const updates = books.map(record => {
      const previousClass = selectRecord(state, 'classes', record.classId);
      const gradeLevel = getGradeForClass(record.gradeLevel ?? '', previousClass, nextClass);
      return { record, changes: { ...destination, gradeLevel: gradeLevel || null } };
    });
    dispatch(updateRecords('books', updates));
  };
}
