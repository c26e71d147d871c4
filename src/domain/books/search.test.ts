import { buildBook } from '../../../test/recordBuilders';
import { buildBookEntry, createBookSearch } from './search';

const entries = [
  buildBook({ title: "Charlotte's Web", isbn: '9780064400558' }),
  buildBook({ title: 'Esperanza Rising', author: 'Pam Muñoz Ryan' }),
  buildBook({ title: '1984', author: 'George Orwell' }),
  buildBook({ title: 'Moon', author: null, isbn: '9781984812346' }),
  buildBook({ title: 'The War of 1914-1918', author: null }),
].map(buildBookEntry);

it.each([
  ['charlottes', "Charlotte's Web"],
  ['MUNOZ', 'Esperanza Rising'],
  ['ryan rising', 'Esperanza Rising'],
  ['978-0-06-440055-8', "Charlotte's Web"],
  ['978-0', "Charlotte's Web"],
  ['0-06-440055-7', "Charlotte's Web"],
  ['00558', "Charlotte's Web"],
  ['1984', '1984'],
  ['1914-1918', 'The War of 1914-1918'],
])('finds only one book for "%s": %s', (query, title) => {
  expect(createBookSearch(query)(entries).map(({ book }) => book.title)).toEqual([title]);
});

it('keeps every book for a blank query', () => {
  expect(createBookSearch('  ')(entries)).toEqual(entries);
});
