import {
  compareNames,
  formatCount,
  getInitials,
  matchesSearchTerms,
  normalizeSearchText,
  splitSearchTerms,
} from './text';

describe('search', () => {
  it.each([
    ['zoe lukasz', 'Zoë Łukasz'],
    ['charlottes', 'Charlotte’s Web'],
    ['web CHARL', "Charlotte's Web"],
    ['小明', '王小明'],
  ])('finds %s in %s', (query, text) => {
    expect(matchesSearchTerms(normalizeSearchText(text), splitSearchTerms(query))).toBe(true);
  });

  it('needs every term to match', () => {
    expect(matchesSearchTerms('matilda', splitSearchTerms('matilda dahl'))).toBe(false);
  });
});

it('orders numbers inside names by value', () => {
  expect(['10A', '4b', '4A'].sort(compareNames)).toEqual(['4A', '4b', '10A']);
});

it.each([
  ['Bridge to Terabithia', 'BT'],
  ['Matilda', 'M'],
  ['The', 'T'],
  ['"Émile" & me', 'ÉM'],
])('abbreviates %s as %s', (text, initials) => {
  expect(getInitials(text)).toBe(initials);
});

it.each([
  [1, '1 book'],
  [1200, '1,200 books'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'book')).toBe(expected);
});
