import type { IsbnProblem } from '../isbn';

/** What is wrong with a code. The book form and the scanner each add their own remedy. */
export const ISBN_PROBLEM_CAUSES = {
  wrong_check_digit: 'That ISBN has a mistyped digit.',
  not_a_book_code: "That barcode isn't an ISBN.",
  shop_code: "That's a shop's barcode, which many books share.",
};

export const ISBN_PROBLEM_MESSAGES: Record<IsbnProblem, string> = {
  wrong_length: 'An ISBN has 10 or 13 digits. Only a 10-digit one can end in X.',
  wrong_check_digit: `${ISBN_PROBLEM_CAUSES.wrong_check_digit} Check it against the book.`,
  not_a_book_code: `${ISBN_PROBLEM_CAUSES.not_a_book_code} Clear it to add this by its title.`,
  shop_code: `${ISBN_PROBLEM_CAUSES.shop_code} Type the ISBN printed inside the book, or clear it and use the title.`,
};
