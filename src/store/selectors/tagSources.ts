/** The books, classes and students from which new tags are made. */

import { createSelector } from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';
import type { SampleSources } from '../../domain/tags/sampleLabel';
import { findRecord } from '../records/table';
import type { RootState } from '../types';
import { selectRecord } from './records';
import { selectClasses, selectStudents, selectSubjects } from './school';
import { selectCurrentMember, selectSchool } from './session';
import { selectBookTable } from './tags';

/** Leaves out deleted books. `bookIds` must keep its identity between renders. */
export const selectBooksByIds = createSelector(
  [
    selectBookTable,
    (state: RootState) => state.outbox.replacedBookIds,
    (_state: RootState, bookIds: readonly string[]) => bookIds,
  ],
  (books, replacedIds, bookIds) => [
    ...new Set(bookIds.flatMap(id => findRecord(books, replacedIds[id] ?? id) ?? [])),
  ],
);

export const selectClassStudentNames = createSelector(
  [selectStudents, (_state: RootState, classId: string | null) => classId],
  (students, classId) =>
    students.filter(student => student.classId === classId).map(({ name }) => name),
);

/** The member's class with the most students, or null if the member teaches none. */
export function selectTeacherClassId(state: RootState): string | null {
  const { id: memberId } = selectCurrentMember(state);
  const ownClasses = selectClasses(state).filter(({ teacherIds }) => teacherIds.includes(memberId));
  return maxBy(ownClasses, ({ id }) => selectClassStudentNames(state, id).length)?.id ?? null;
}

const selectSampleBook = createSelector(
  [selectBookTable, (_state: RootState, classId: string | null) => classId],
  (table, classId) => {
    const books = Object.values(table).flatMap(shard => Object.values(shard));
    return books.find(book => book.classId === classId) ?? books[0];
  },
);

/** Prefers the book `bookId` and its class, then the member's class. Compare the result shallowly. */
export function selectSampleSources(state: RootState, bookId: string | undefined): SampleSources {
  const givenBook = selectRecord(state, 'books', bookId);
  const classId =
    givenBook?.classId ?? selectTeacherClassId(state) ?? selectClasses(state)[0]?.id ?? null;
  return {
    schoolName: selectSchool(state).name,
    book: givenBook ?? selectSampleBook(state, classId),
    className: selectRecord(state, 'classes', classId)?.name,
    studentName: selectClassStudentNames(state, classId)[0],
    subjectName: selectSubjects(state)[0]?.name,
  };
}
