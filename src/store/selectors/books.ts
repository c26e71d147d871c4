import { createSelector } from '@reduxjs/toolkit';
import sum from 'lodash/sum';
import {
  compareNames,
  matchesSearchTerms,
  normalizeSearchText,
  splitSearchTerms,
} from '../../domain/text';
import type { Book } from '../../types/records';
import { findRecord } from '../records/table';
import type { RootState } from '../types';
import { createShardedSelector, selectTable } from './records';

export const selectBookCount = createShardedSelector('books', books => books.length, sum);

/** A book is tagged when at least one of its tags is printed. */
export const selectTaggedBookIds = createShardedSelector(
  'tags',
  tags => tags.flatMap(tag => (tag.state === 'printed' && tag.targetId ? [tag.targetId] : [])),
  (parts): ReadonlySet<string> => new Set(parts.flat()),
);

export const selectTaggedBookCount = createSelector(
  [(state: RootState) => selectTable(state, 'books'), selectTaggedBookIds],
  (books, taggedIds) => [...taggedIds].filter(id => findRecord(books, id)).length,
);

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

const selectSearchEntries = createShardedSelector(
  'books',
  books =>
    books.map(book => ({
      book,
      searchKey: normalizeSearchText(`${book.title} ${book.author ?? ''} ${book.isbn ?? ''}`),
    })),
  parts => parts.flat(),
);

export const selectBooksMatching = createSelector(
  [selectSearchEntries, (_state: RootState, query: string) => query],
  (entries, query) => {
    const terms = splitSearchTerms(query);
    return entries
      .filter(({ searchKey }) => matchesSearchTerms(searchKey, terms))
      .map(({ book }) => book)
      .sort((first, second) => compareNames(first.title, second.title));
  },
);
