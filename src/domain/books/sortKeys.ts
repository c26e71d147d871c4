/** Sort keys are compared with `<`, because a collator is too slow for 50,000 books. */

import type { Book } from '../../types/records';
import { normalizeSearchText } from '../text';

export const BOOK_SORT_ORDERS = ['title', 'author', 'newest'] as const;
export type BookSortOrder = (typeof BOOK_SORT_ORDERS)[number];

const LEADING_NOISE_PATTERN = /^["“«([¡¿.…#*\s]*(?:(?:the|an|a)\s+)?/;
const COAUTHOR_PATTERN = /,|;| & | and /;
const NAME_SUFFIX_PATTERN = /\s+(?:jr|sr|ii|iii)\.?$/;
const NUMBER_WIDTH = 6;
// These sort before and after every printable character.
const SEPARATOR = '\u0001';
const LAST_KEY = '\uffff';

function buildTitleKey({ title }: Book): string {
  return normalizeSearchText(title)
    .replace(LEADING_NOISE_PATTERN, '')
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Finds the first author's surname in both "Roald Dahl" and "Dahl, Roald". */
function buildAuthorKey({ author }: Book): string {
  if (!author) {
    return LAST_KEY;
  }
  const name = normalizeSearchText(author);
  const [firstAuthor = name] = name.split(COAUTHOR_PATTERN);
  const surname = firstAuthor.trim().replace(NAME_SUFFIX_PATTERN, '').split(' ').at(-1);
  return `${surname} ${name}`;
}

function buildNewestKey({ createdAt }: Book): string {
  return String(Number.MAX_SAFE_INTEGER - Date.parse(createdAt));
}

const KEY_BUILDERS: Record<BookSortOrder, ((book: Book) => string)[]> = {
  title: [buildTitleKey],
  author: [buildAuthorKey, buildTitleKey],
  newest: [buildNewestKey, buildTitleKey],
};

/** The key ends with the book's id, so no two books share one. */
export function buildSortKey(book: Book, order: BookSortOrder): string {
  return [...KEY_BUILDERS[order].map(buildKey => buildKey(book)), book.id].join(SEPARATOR);
}
