import type { Book } from '../../types/records';

/** A scanned book has its ISBN as title until a lookup or a user replaces it. */
export function isUntitled(book: Pick<Book, 'title' | 'isbn'>): boolean {
  return book.title === book.isbn;
}

/** Whether the lookup has ended without a title, so that only a user can supply one. */
export function isMissingTitle(book: Book): boolean {
  return isUntitled(book) && !book.isLookupPending;
}

export function getDisplayTitle(book: Book): string {
  if (!isUntitled(book)) {
    return book.title;
  }
  return book.isLookupPending ? 'Looking up…' : 'Needs a name';
}
