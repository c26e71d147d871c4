export type IsbnProblem = 'wrong_length' | 'wrong_check_digit' | 'not_a_book_code' | 'shop_code';

export type IsbnResult = { isbn: string; problem?: never } | { isbn?: never; problem: IsbnProblem };

// 9790 is the prefix of printed music (ISMN).
const BOOK_PREFIX_PATTERN = /^(978|979[1-9])/;
// An EAN-13 followed by the two- or five-digit add-on that holds a price.
const ADD_ON_PATTERN = /^(97[89]\d{10})(?:\d{2}|\d{5})$/;
const UPC_PATTERN = /^0?\d{12}$/;

function computeEanCheckDigit(digits: string): number {
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return (10 - (sum % 10)) % 10;
}

function isValidEan13(code: string): boolean {
  return computeEanCheckDigit(code.slice(0, 12)) === Number(code[12]);
}

function isValidIsbn10(code: string): boolean {
  const sum = [...code].reduce(
    (total, digit, index) => total + (digit === 'X' ? 10 : Number(digit)) * (10 - index),
    0,
  );
  return sum % 11 === 0;
}

/** Removes separators, and converts the Arabic-Indic and Persian digits of some keyboards. */
export function compactIsbn(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}

/** Reads a typed or scanned ISBN-10 or ISBN-13 and returns its ISBN-13 form. */
export function parseIsbn(text: string): IsbnResult {
  const code = compactIsbn(text).replace(ADD_ON_PATTERN, '$1');

  if (/^\d{9}[\dX]$/.test(code)) {
    const stem = `978${code.slice(0, 9)}`;
    return isValidIsbn10(code)
      ? { isbn: `${stem}${computeEanCheckDigit(stem)}` }
      : { problem: 'wrong_check_digit' };
  }
  // Twelve digits that start like an ISBN are more likely an ISBN with a digit missing.
  const isUpc = UPC_PATTERN.test(code) && !BOOK_PREFIX_PATTERN.test(code);
  if (isUpc && isValidEan13(code.padStart(13, '0'))) {
    return { problem: 'shop_code' };
  }
  if (!/^\d{13}$/.test(code)) {
    return { problem: 'wrong_length' };
  }
  if (!isValidEan13(code)) {
    return { problem: 'wrong_check_digit' };
  }
  return BOOK_PREFIX_PATTERN.test(code) ? { isbn: code } : { problem: 'not_a_book_code' };
}
