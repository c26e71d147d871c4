import { buildBook } from '../../../test/recordBuilders';
import type { Book } from '../../types/records';
import { buildSortKey, type BookSortOrder } from './sortKeys';

const CASES: [string, BookSortOrder, Partial<Book>, Partial<Book>][] = [
  ['ignores a leading article', 'title', { title: 'The Dot' }, { title: 'Holes' }],
  ['ignores a leading quote', 'title', { title: 'Holes' }, { title: '"Slowly," Said the Sloth' }],
  ['ignores case and accents', 'title', { title: 'émile' }, { title: 'Frindle' }],
  ['orders numbers by value', 'title', { title: 'Book 2' }, { title: 'Book 10' }],
  ['puts a prefix first', 'title', { title: 'Moon' }, { title: 'Moon Shot' }],
  ['uses the surname', 'author', { author: 'Roald Dahl' }, { author: 'Eric Litwin' }],
  ['reads an inverted name', 'author', { author: 'Dahl, Roald' }, { author: 'Eric Litwin' }],
  ['skips a name suffix', 'author', { author: 'Eric Litwin' }, { author: 'Bill Martin Jr.' }],
  ['puts a missing author last', 'author', { author: 'Markus Zusak' }, { author: null }],
  ['puts the later book first', 'newest', { createdAt: '2025-01-01T00:00:00Z' }, { title: 'Abel' }],
];

it.each(CASES)('%s when sorting by %s', (_behaviour, order, first, second) => {
  const expectedKeys = [first, second].map(fields => buildSortKey(buildBook(fields), order));

  expect([...expectedKeys].sort()).toEqual(expectedKeys);
});
