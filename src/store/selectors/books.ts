import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import sum from 'lodash/sum';
import { buildBookEntry, searchBooks, type BookEntry } from '../../domain/books/search';
import type { BookSortOrder } from '../../domain/books/sortKeys';
import type { Book } from '../../types/records';
import type { RootState } from '../types';
import { createSortedSelector } from './createSortedSelector';
import { createShardedSelector } from './records';

export const selectBookCount = createShardedSelector('books', books => books.length, sum);

/** A book is tagged when at least one of its tags is printed. */
export const selectTaggedBookIds = createShardedSelector(
  'tags',
  tags => tags.flatMap(tag => (tag.state === 'printed' && tag.targetId ? [tag.targetId] : [])),
  (parts): ReadonlySet<string> => new Set(parts.flat()),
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

const SORTED_SELECTORS: Record<BookSortOrder, (state: RootState) => readonly BookEntry[]> = {
  title: createSortedSelector('books', book => buildBookEntry(book, 'title')),
  author: createSortedSelector('books', book => buildBookEntry(book, 'author')),
  newest: createSortedSelector('books', book => buildBookEntry(book, 'newest')),
};

export function selectSortedBookEntries(
  state: RootState,
  order: BookSortOrder,
): readonly BookEntry[] {
  return SORTED_SELECTORS[order](state);
}

export const selectBooksMatching = createSelector(
  [SORTED_SELECTORS.title, (_state: RootState, query: string) => query],
  (entries, query) => searchBooks(entries, query).map(({ book }) => book),
  // The default would keep the result of every query typed until the next edit.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
