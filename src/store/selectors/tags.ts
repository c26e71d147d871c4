import { createSelector } from '@reduxjs/toolkit';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { getShortCode } from '../../domain/tagCode';
import {
  buildTagIndexEntry,
  buildTagSearchKey,
  buildTagSortKey,
  matchesTagCriteria,
  type TagFilter,
  type TagIndexEntry,
} from '../../domain/tags/tagFilter';
import { buildTagLabel, getBookDerivedValues, type TagLabel } from '../../domain/tags/tagLabel';
import { matchesSearchTerms, splitSearchTerms } from '../../domain/text';
import type { Book, ClassGroup, Tag } from '../../types/records';
import { concatAll } from '../../utils/concatAll';
import { findRecord, getShardKey, type Table } from '../records/table';
import type { RootState } from '../types';
import { createSortedSelector } from './createSortedSelector';
import { createShardedSelector, selectTable } from './records';

const selectTagTable = (state: RootState): Table<Tag> => selectTable(state, 'tags');
export const selectBookTable = (state: RootState): Table<Book> => selectTable(state, 'books');
const selectClassTable = (state: RootState): Table<ClassGroup> => selectTable(state, 'classes');

function findLinkedRecord<T>(table: Table<T>, id: string | null): T | undefined {
  return id === null ? undefined : findRecord(table, id);
}

export const selectTagCount = createShardedSelector('tags', tags => tags.length, sum);

const selectTagChunks = createSortedSelector('tags', buildTagSortKey, buildTagIndexEntry);
const selectSortedTagIndex = createSelector(selectTagChunks, chunks => concatAll(chunks));

/** The index holds the stored title and code, which a later edit of the book makes outdated. */
function getCurrentSearchKey({ tag, searchKey }: TagIndexEntry, books: Table<Book>): string {
  const book = findLinkedRecord(books, tag.targetId);
  const isCurrent =
    !book ||
    (book.title === tag.targetLabel && (book.isbn === null || book.isbn === tag.codeValue));
  return isCurrent ? searchKey : buildTagSearchKey({ ...tag, ...getBookDerivedValues(tag, book) });
}

/** Lazy: the keys are needed only once something is typed. */
const selectSearchKeyGetter = createSelector(
  [selectSortedTagIndex, selectBookTable],
  (entries, books) => once(() => entries.map(entry => getCurrentSearchKey(entry, books))),
);

/** `filter` must keep its identity between renders. */
export const selectTagsMatching = createSelector(
  [selectSortedTagIndex, selectSearchKeyGetter, (_state: RootState, filter: TagFilter) => filter],
  (entries, getSearchKeys, filter) => {
    const terms = splitSearchTerms(filter.query);
    const searchKeys = terms.length > 0 ? getSearchKeys() : [];
    return entries
      .filter(
        ({ tag }, index) =>
          matchesTagCriteria(tag, filter) && matchesSearchTerms(searchKeys[index] ?? '', terms),
      )
      .map(({ tag }) => tag);
  },
);

const selectTagShards = createShardedSelector(
  'tags',
  tags => tags,
  parts => parts,
);

/** Sorts only the tags of one book, so that opening a book doesn't index all tags. */
export const selectBookTags = createSelector(
  [selectTagShards, (_state: RootState, bookId: string) => bookId],
  (shards, bookId) =>
    sortBy(
      shards.flatMap(tags => tags.filter(({ targetId }) => targetId === bookId)),
      buildTagSortKey,
    ),
);

/** Leaves out deleted tags. `tagIds` must keep its identity between renders. */
export const selectTagsByIds = createSelector(
  [selectTagTable, (_state: RootState, tagIds: readonly string[]) => tagIds],
  (tags, tagIds) => tagIds.flatMap(id => findRecord(tags, id) ?? []),
);

export const selectPrintableTags = createSelector(selectTagsByIds, tags =>
  tags.filter(({ state }) => state !== 'archived'),
);

export const selectPrintableLabels = createSelector(
  [selectPrintableTags, selectBookTable, selectClassTable],
  (tags, books, classes): TagLabel[] =>
    tags.map(tag =>
      buildTagLabel(
        tag,
        findLinkedRecord(books, tag.targetId),
        findLinkedRecord(classes, tag.classId)?.name,
      ),
    ),
);

export function selectIsShortCodeTaken(state: RootState, tagId: string): boolean {
  const shortCode = getShortCode(tagId);
  const shard = selectTagTable(state)[getShardKey(tagId)] ?? {};
  return Object.keys(shard).some(id => getShortCode(id) === shortCode);
}
