import { ISBN_PROBLEM_CAUSES } from '../books/isbnMessages';
import type { ScanProblem } from './parseScannedCode';

export const SCAN_PROBLEM_MESSAGES: Record<ScanProblem, string> = {
  wrong_length: "That code isn't an ISBN or a Classmark tag.",
  wrong_check_digit: ISBN_PROBLEM_CAUSES.wrong_check_digit,
  not_a_book_code: `${ISBN_PROBLEM_CAUSES.not_a_book_code} You can add the item by its title.`,
  shop_code: `${ISBN_PROBLEM_CAUSES.shop_code} Use the ISBN printed inside.`,
  unknown_tag: "That tag isn't in your school. It may have been deleted, or not have synced yet.",
  tag_without_book: "That tag isn't for a book, so nothing was added.",
};
