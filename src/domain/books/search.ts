import type { Book } from '../../types/records';
import { compactIsbn, parseIsbn } from '../isbn';
import { normalizeSearchText, splitSearchTerms } from '../text';

// A short number, as in "1984", is part of a title and would match many ISBNs by chance.
const ISBN_FRAGMENT_PATTERN = /^(97\d*|\d{5,}X?)$/;

/** A book with its search text, normalised once. */
export interface BookEntry {
  book: Book;
  /** The title, the author and then the ISBN. */
  searchKey: string;
  isbnOffset: number;
}

export type BookSearch = (entries: readonly BookEntry[]) => readonly BookEntry[];

export function buildBookEntry(book: Book): BookEntry {
  const isbn = book.isbn ?? '';
  const searchKey = normalizeSearchText(`${book.title} ${book.author ?? ''} ${isbn}`);
  return { book, searchKey, isbnOffset: searchKey.length - isbn.length };
}

function filterByTerm(entries: readonly BookEntry[], term: string): readonly BookEntry[] {
  return entries.filter(({ searchKey, isbnOffset }) => {
    const index = searchKey.indexOf(term);
    return index >= 0 && index < isbnOffset;
  });
}

/** The search finds every word of `query` in the title or author, or its digits in the ISBN. */
export function createBookSearch(query: string): BookSearch {
  const digits = compactIsbn(query);
  if (!ISBN_FRAGMENT_PATTERN.test(digits)) {
    // The longest term is usually the rarest, and leaves the fewest entries for the others.
    const terms = splitSearchTerms(query).sort((first, second) => second.length - first.length);
    return entries => terms.reduce(filterByTerm, entries);
  }
  // An ISBN-10 is stored as its ISBN-13. Other digits may be a title, such as "1914-1918".
  const alternative = parseIsbn(query).isbn ?? query.trim();
  return entries =>
    entries.filter(
      ({ searchKey }) => searchKey.includes(digits) || searchKey.includes(alternative),
    );
}
