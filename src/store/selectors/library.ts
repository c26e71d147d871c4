/** What the Library screen reads. Each selector is cheap after an edit, even at 50,000 books. */

import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';
import {
  filterByClass,
  filterByDetails,
  filterByTeacher,
  OWN_CLASSES,
  type BookFilters,
  type TeacherScope,
} from '../../domain/books/filters';
import { groupBooks, type BookGroup, type BookGroupField } from '../../domain/books/grouping';
import { searchBooks, type BookEntry } from '../../domain/books/search';
import type { BookSortOrder } from '../../domain/books/sortKeys';
import { isMissingTitle } from '../../domain/books/titles';
import { compareNames } from '../../domain/text';
import type { RootState } from '../types';
import { selectSortedBookEntries, selectTaggedBookIds } from './books';
import { createShardedSelector } from './records';
import { selectClasses, selectSubjects } from './school';
import { selectWorkspace } from './session';

export interface LibraryCriteria {
  query: string;
  filters: BookFilters;
  sortOrder: BookSortOrder;
  groupField: BookGroupField | null;
  isMissingTitleOnly: boolean;
}

export interface LibraryResults {
  entries: readonly BookEntry[];
  /** Null when the books are not grouped. */
  groups: readonly BookGroup[] | null;
  /** The number of matches that only the class filter hides. */
  otherClassCount: number;
}

export const selectMissingTitleCount = createShardedSelector(
  'books',
  books => books.filter(isMissingTitle).length,
  sum,
);

export const selectBookGradeLevels = createShardedSelector(
  'books',
  books => compact(uniq(books.map(book => book.gradeLevel))),
  parts => uniq(parts.flat()).sort(compareNames),
);

function selectUserId(state: RootState): string {
  return selectWorkspace(state).userId;
}

export const selectOwnClassIds = createSelector(
  [selectClasses, selectUserId],
  (classes, userId): ReadonlySet<string> =>
    new Set(classes.filter(item => item.teacherIds.includes(userId)).map(item => item.id)),
);

const selectTagsByCreator = createShardedSelector(
  'tags',
  tags => groupBy(tags, tag => tag.createdBy),
  parts => parts,
);

const selectTeacherScope = createSelector(
  [selectUserId, selectOwnClassIds, selectTagsByCreator],
  (userId, classIds, parts): TeacherScope => {
    const tags = parts.flatMap(tagsByCreator => tagsByCreator[userId] ?? []);
    return { userId, classIds, bookIds: new Set(compact(tags.map(tag => tag.targetId))) };
  },
);

const selectGroupNames = createSelector(
  [selectClasses, selectSubjects],
  (classes, subjects) => new Map([...classes, ...subjects].map(({ id, name }) => [id, name])),
);

/** `criteria` must keep its identity between calls for the results to be reused. */
export const selectLibraryResults = createSelector(
  [
    (_state: RootState, criteria: LibraryCriteria) => criteria,
    (state: RootState, { sortOrder }: LibraryCriteria) => selectSortedBookEntries(state, sortOrder),
    (state: RootState, { filters }: LibraryCriteria) =>
      filters.classId === OWN_CLASSES ? selectTeacherScope(state) : null,
    selectTaggedBookIds,
    selectGroupNames,
  ],
  (criteria, sorted, teacherScope, taggedIds, groupNames): LibraryResults => {
    const { query, filters, groupField, isMissingTitleOnly } = criteria;
    const candidates = isMissingTitleOnly
      ? sorted.filter(({ book }) => isMissingTitle(book))
      : sorted;
    const matches = filterByDetails(searchBooks(candidates, query), filters, taggedIds);
    const entries = teacherScope
      ? filterByTeacher(matches, teacherScope)
      : filterByClass(matches, filters.classId);
    return {
      entries,
      groups: groupField && groupBooks(entries, groupField, groupNames),
      otherClassCount: matches.length - entries.length,
    };
  },
);
