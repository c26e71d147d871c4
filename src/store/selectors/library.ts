/** What the Library screen reads. Each selector is cheap after an edit, even at 50,000 books. */

import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { OWN_CLASSES, type BookFilters, type TeacherScope } from '../../domain/books/filters';
import { buildBookGroups, type BookGroup, type BookGroupField } from '../../domain/books/grouping';
import {
  mergeGroups,
  partitionBooks,
  searchPartition,
  type PartitionRules,
} from '../../domain/books/partition';
import { createBookSearch, type BookEntry } from '../../domain/books/search';
import type { BookSortOrder } from '../../domain/books/sortKeys';
import { isMissingTitle } from '../../domain/books/titles';
import { compareNames } from '../../domain/text';
import { concatAll } from '../../utils/concatAll';
import type { RootState } from '../types';
import { createIdSetBuilder, selectBookChunks, selectTaggedBookIds } from './books';
import { createShardedSelector } from './records';
import { selectClasses, selectSubjects } from './school';
import { selectWorkspace } from './session';

export interface LibraryCriteria {
  query: string;
  filters: BookFilters;
  sortOrder: BookSortOrder;
  groupField: BookGroupField | null;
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
  parts => uniq(concatAll(parts)).sort(compareNames),
);

function selectUserId(state: RootState): string {
  return selectWorkspace(state).userId;
}

export const selectOwnClassIds = createSelector(
  [selectClasses, selectUserId],
  (classes, userId): ReadonlySet<string> =>
    new Set(classes.filter(item => item.teacherIds.includes(userId)).map(item => item.id)),
);

const selectTargetIdsByCreator = createShardedSelector(
  'tags',
  tags => mapValues(groupBy(tags, 'createdBy'), group => compact(group.map(tag => tag.targetId))),
  parts => parts,
);

const buildOwnTargetIds = createIdSetBuilder();

const selectOwnTargetIds = createSelector(
  [selectTargetIdsByCreator, selectUserId],
  (parts, userId) => buildOwnTargetIds(parts.map(idsByCreator => idsByCreator[userId] ?? [])),
);

const selectTeacherScope = createSelector(
  [selectUserId, selectOwnClassIds, selectOwnTargetIds],
  (userId, classIds, bookIds): TeacherScope => ({ userId, classIds, bookIds }),
);

const selectPartitionRules = createSelector(
  [
    (_state: RootState, { filters }: LibraryCriteria) => filters,
    (_state: RootState, { groupField }: LibraryCriteria) => groupField,
    (state: RootState, { filters }: LibraryCriteria) =>
      filters.classId === OWN_CLASSES ? selectTeacherScope(state) : null,
    (state: RootState, { filters }: LibraryCriteria) =>
      filters.isTagged === null ? null : selectTaggedBookIds(state),
  ],
  (filters, groupField, teacherScope, taggedIds): PartitionRules => ({
    filters,
    groupField,
    teacherScope,
    taggedIds,
  }),
  { memoize: lruMemoize },
);

const selectGroupNames = createSelector(
  [selectClasses, selectSubjects],
  (classes, subjects) => new Map([...classes, ...subjects].map(({ id, name }) => [id, name])),
);

// Memoised per chunk: an edit repeats both steps for one chunk, and a keystroke only the search.
const getPartition = weakMapMemoize(partitionBooks);
const getMatches = weakMapMemoize(searchPartition);
const getSearch = lruMemoize(createBookSearch);

/** `criteria` and its `filters` must keep their identity between calls for work to be reused. */
export const selectLibraryResults = createSelector(
  [
    (state: RootState, { sortOrder }: LibraryCriteria) => selectBookChunks(state, sortOrder),
    (_state: RootState, { query }: LibraryCriteria) => getSearch(query),
    selectPartitionRules,
    selectGroupNames,
  ],
  (chunks, search, rules, groupNames): LibraryResults => {
    const partitions = chunks.map(entries => getMatches(getPartition(entries, rules), search));
    const entriesByValue = mergeGroups(partitions);
    const groups =
      rules.groupField && buildBookGroups(entriesByValue, rules.groupField, groupNames);
    return {
      entries: groups
        ? concatAll(groups.map(group => group.entries))
        : (entriesByValue.get(null) ?? []),
      groups,
      otherClassCount: sumBy(partitions, partition => partition.otherClassEntries.length),
    };
  },
);
