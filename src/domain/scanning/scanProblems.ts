import type { ScanProblem } from './parseScannedCode';

export const SCAN_PROBLEM_MESSAGES: Record<ScanProblem, string> = {
  wrong_length: "That code isn't an ISBN or a Classmark tag.",
  wrong_check_digit: 'That ISBN has a mistyped digit.',
  not_a_book_code: "That barcode isn't an ISBN. You can add the item by its title.",
  shop_code: "That's a shop's barcode, which many books share. Use the ISBN printed inside.",
  unknown_tag: "That tag isn't in your school. It may have been deleted, or not have synced yet.",
  tag_without_book: "That tag isn't for a book, so nothing was added.",
};
