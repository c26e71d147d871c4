import { buildBook, buildClass } from '../../../test/recordBuilders';
import {
  bookFormSchema,
  buildBookFormInput,
  getGradeForClass,
  parseCompleteIsbn,
  type BookFormInput,
} from './bookForm';
import { ISBN_PROBLEM_MESSAGES } from './isbnMessages';

function parseForm(values: Partial<BookFormInput>) {
  return bookFormSchema.safeParse({ ...buildBookFormInput(undefined), title: 'Moon', ...values });
}

describe('bookFormSchema', () => {
  it.each([
    ['1-234-56789-X', '9781234567897'],
    ['123456789x', '9781234567897'],
    ['1234567830', '9781234567835'],
    ['9798123456781', '9798123456781'],
    ['9788123456782', '9788123456782'],
    ['9781234567897 50599', '9781234567897'],
    ['978123456789750599', '9781234567897'],
    [' ', null],
  ])('saves the ISBN "%s" as %s', (isbn, expected) => {
    expect(parseForm({ isbn }).data?.isbn).toBe(expected);
  });

  it.each([
    ['12345X7890', 'wrong_length'],
    ['9780000000001', 'wrong_check_digit'],
    ['5012345678900', 'not_a_book_code'],
    ['9790123456785', 'not_a_book_code'],
    ['078073004508', 'shop_code'],
    ['0078073004508', 'shop_code'],
  ] as const)('rejects the ISBN %s with the message for %s', (isbn, problem) => {
    expect(parseForm({ isbn }).error?.issues).toMatchObject([
      { path: ['isbn'], message: ISBN_PROBLEM_MESSAGES[problem] },
    ]);
  });

  it.each([
    ['a blank title', { title: '  ' }],
    ['a title of 501 characters', { title: 'a'.repeat(501) }],
    ['no copies', { copies: 0 }],
    ['10,000 copies', { copies: 10_000 }],
  ])('rejects %s', (_description, values) => {
    expect(parseForm(values).success).toBe(false);
  });

  it('saves empty optional fields as null', () => {
    expect(parseForm({}).data).toMatchObject({ author: null, gradeLevel: null });
  });
});

it('leaves the title empty for a book whose title is its ISBN', () => {
  const book = buildBook({ title: '9781234567897', isbn: '9781234567897' });

  expect(buildBookFormInput(book).title).toBe('');
});

it('does not take the first ten digits of an ISBN-13 for an ISBN-10', () => {
  expect(parseCompleteIsbn('9780000003')).toBeNull();
});

it.each([
  ['', '5'],
  ['4', '5'],
  ['2', '2'],
])('turns the grade "%s" into "%s" on a move from grade 4 to grade 5', (gradeLevel, expected) => {
  const previousClass = buildClass({ gradeLevel: '4' });
  const nextClass = buildClass({ gradeLevel: '5' });

  expect(getGradeForClass(gradeLevel, previousClass, nextClass)).toBe(expected);
});
