import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';
import { buildBookEntry, createBookSearch, type BookEntry } from '../../domain/books/search';
import { buildSortKey, type BookSortOrder } from '../../domain/books/sortKeys';
import type { Book } from '../../types/records';
import { concatAll } from '../../utils/concatAll';
import type { RootState } from '../types';
import { createSortedSelector } from './createSortedSelector';
import { createShardedSelector, selectRecord } from './records';

export const selectBookCount = createShardedSelector('books', books => books.length, sum);

/** Creates a function that returns the same set until the ids change, not on every tag edit. */
export function createIdSetBuilder(): (parts: string[][]) => ReadonlySet<string> {
  return lruMemoize((parts: string[][]) => new Set(concatAll(parts)), isEqual);
}

/** A book is tagged when at least one of its tags is printed. */
export const selectTaggedBookIds = createShardedSelector(
  'tags',
  tags => tags.flatMap(tag => (tag.state === 'printed' && tag.targetId ? [tag.targetId] : [])),
  createIdSetBuilder(),
);

/** Deleting a book archives its printed tags, so every tagged id names a book that exists. */
export function selectTaggedBookCount(state: RootState): number {
  return selectTaggedBookIds(state).size;
}

const selectIsbnIndexes = createShardedSelector(
  'books',
  books => new Map(books.map(book => [book.isbn, book])),
  indexes => indexes,
);

export function selectBookByIsbn(state: RootState, isbn: string): Book | undefined {
  return selectIsbnIndexes(state)
    .find(index => index.has(isbn))
    ?.get(isbn);
}

/** Finds the book that has `isbn`, unless it is the one with `bookId`. */
export function selectDuplicateBook(
  state: RootState,
  isbn: string | null | undefined,
  bookId: string | undefined,
): Book | undefined {
  const match = isbn ? selectBookByIsbn(state, isbn) : undefined;
  return match?.id === selectRecord(state, 'books', bookId)?.id ? undefined : match;
}

type BookChunks = readonly (readonly BookEntry[])[];

function createBookChunksSelector(order: BookSortOrder): (state: RootState) => BookChunks {
  return createSortedSelector('books', book => buildSortKey(book, order), buildBookEntry);
}

const CHUNK_SELECTORS = {
  title: createBookChunksSelector('title'),
  author: createBookChunksSelector('author'),
  newest: createBookChunksSelector('newest'),
};

export function selectBookChunks(state: RootState, order: BookSortOrder): BookChunks {
  return CHUNK_SELECTORS[order](state);
}

export const selectBooksMatching = createSelector(
  [CHUNK_SELECTORS.title, (_state: RootState, query: string) => query],
  (chunks, query) => createBookSearch(query)(concatAll(chunks)).map(({ book }) => book),
  // The default would keep the result of every query typed until the next edit.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
