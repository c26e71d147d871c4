import { formatCount, formatNumber, joinDetails } from '../../../domain/text';
import { ApiError } from '../../../services/ApiError';
import { describeErrorCode, describeError } from '../../../services/errorMessages';
import type { ImportReport, ImportRowError } from '../../../types/catalogue';

const MAX_LISTED_NAME_COUNT = 6;

const MESSAGES_BY_CODE: Record<string, string> = {
  empty_file: 'There are no books in this list. Check that it was saved with its rows.',
  pdf_file: 'This is a PDF. Export the list as CSV or Excel from the program that made it.',
  xls_file:
    'This is an old Excel file (.xls), or it has a password. Save it as .xlsx or CSV without one.',
  unsupported_file: "This kind of file can't be read. Save the list as Excel (.xlsx), CSV or MARC.",
  damaged_file: 'This file is damaged or incomplete. Save or download it again.',
  too_large: 'This file is over 50 MB. Split it into smaller files and import each.',
  too_many_rows: 'This list has over 100,000 rows. Split it into smaller files and import each.',
  workbook_too_large: 'This Excel file is too big once unpacked. Save the list as CSV.',
  title_column_missing: "We couldn't tell which column holds the titles. Choose it below.",
  too_many_classes: 'This would create over 200 classes. Change the Class column below.',
  too_many_subjects: 'This would create over 200 subjects. Change the Subject column below.',
};

const ROW_MESSAGE_BUILDERS: Record<ImportRowError['code'], (value: string) => string> = {
  missing_title: value => (value ? `It has no title, only “${value}”.` : 'It has no title.'),
  total_row: value => `“${value}” looks like a total, not a book.`,
  unreadable_record: () => "The record is damaged and can't be read.",
  invalid_isbn: value => `“${value}” isn't a valid ISBN, so it is left out.`,
  rounded_isbn: value => `A spreadsheet shortened the ISBN to “${value}”, so it is left out.`,
  duplicate_isbn: value => `It has the same ISBN as “${value}”, so it counts as a copy of that.`,
  invalid_copies: value => `“${value}” isn't a number of copies, so it counts as 1.`,
  text_truncated: value => `“${value}…” is too long, so it is shortened.`,
  unreadable_characters: value => `Some letters in “${value}” couldn't be read.`,
  unbalanced_quotes: () => "A quotation mark isn't closed. Check the title and author.",
  extra_cells: value => `“${value}” is in a column without a heading, so it is left out.`,
};

export function describeImportErrorCode(code: string): string {
  return MESSAGES_BY_CODE[code] ?? describeErrorCode(code);
}

export function describeImportError(error: unknown): string {
  return error instanceof ApiError ? describeImportErrorCode(error.code) : describeError(error);
}

export function describeRowError({ code, value }: ImportRowError): string {
  return ROW_MESSAGE_BUILDERS[code](value);
}

export function describeRowLocation({ rowNumber, lineNumber }: ImportRowError): string {
  if (lineNumber === null) {
    return `Record ${formatNumber(rowNumber)}`;
  }
  return joinDetails([
    `Row ${formatNumber(rowNumber)}`,
    lineNumber !== rowNumber && `line ${formatNumber(lineNumber)} of the file`,
  ]);
}

function listNames(names: readonly string[], singular: string, plural?: string): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? ', …' : '';
  return names.length > 0
    ? `${formatCount(names.length, singular, plural)} (${listedNames}${ellipsis})`
    : '';
}

/** Formats as "1 class (5C) and 2 subjects (Art, Music)". Empty if the file names nothing new. */
export function describeNewGroups({ newClassNames, newSubjectNames }: ImportReport): string {
  return [listNames(newClassNames, 'class', 'classes'), listNames(newSubjectNames, 'subject')]
    .filter(Boolean)
    .join(' and ');
}
