import type { Book } from '../../types/records';
import { compactIsbn, parseIsbn } from '../isbn';
import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '../text';
import { buildSortKey, type BookSortOrder } from './sortKeys';

// A short number, as in "1984", is part of a title and would match many ISBNs by chance.
const ISBN_FRAGMENT_PATTERN = /^(97\d*|\d{5,})$/;

/** A book with the keys that searching and sorting need, computed once. */
export interface BookEntry {
  book: Book;
  searchKey: string;
  sortKey: string;
}

export function buildBookEntry(book: Book, order: BookSortOrder): BookEntry {
  return {
    book,
    searchKey: normalizeSearchText(`${book.title} ${book.author ?? ''}`),
    sortKey: buildSortKey(book, order),
  };
}

function parseIsbnFragment(query: string): string | undefined {
  const digits = compactIsbn(query);
  return parseIsbn(query).isbn ?? (ISBN_FRAGMENT_PATTERN.test(digits) ? digits : undefined);
}

/** Keeps the entries whose title and author hold every word of `query`, or whose ISBN holds it. */
export function searchBooks(entries: readonly BookEntry[], query: string): readonly BookEntry[] {
  const terms = splitSearchTerms(query);
  const isbnFragment = parseIsbnFragment(query);
  if (isbnFragment) {
    // The first ten digits of an ISBN-13 can parse as a different ISBN-10, so both are tried.
    const digits = compactIsbn(query);
    return entries.filter(
      ({ book, searchKey }) =>
        book.isbn?.includes(digits) ||
        book.isbn === isbnFragment ||
        matchesSearchTerms(searchKey, terms),
    );
  }
  // One pass per term is faster than one pass for all, as each leaves fewer entries to scan.
  return terms.reduce(
    (matches, term) => matches.filter(entry => entry.searchKey.includes(term)),
    entries,
  );
}
