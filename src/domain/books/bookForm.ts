import { z } from 'zod';
import {
  MAX_BOOK_COPIES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import type { Book, ClassGroup } from '../../types/records';
import { compactIsbn, parseIsbn } from '../isbn';
import { formatNumber } from '../text';
import { ISBN_PROBLEM_MESSAGES } from './isbnMessages';
import { isUntitled } from './titles';

const COPIES_MESSAGE = `Choose 1 to ${formatNumber(MAX_BOOK_COPIES)} copies.`;
const PARTIAL_ISBN_13_PATTERN = /^97[89]\d{7}$/;

function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Shorten this to ${formatNumber(maxLength)} characters.`);
}

const isbnSchema = z.string().transform((text, context) => {
  if (text.trim() === '') {
    return null;
  }
  const { isbn, problem } = parseIsbn(text);
  if (problem) {
    context.addIssue(ISBN_PROBLEM_MESSAGES[problem]);
    return z.NEVER;
  }
  return isbn;
});

export const bookFormSchema = z.object({
  isbn: isbnSchema,
  title: buildTextSchema(MAX_TITLE_LENGTH).min(1, "Enter the book's title."),
  author: buildTextSchema(MAX_TITLE_LENGTH).transform(text => text || null),
  classId: z.string().nullable(),
  subjectId: z.string().nullable(),
  gradeLevel: buildTextSchema(MAX_NAME_LENGTH).transform(text => text || null),
  copies: z.number().min(1, COPIES_MESSAGE).max(MAX_BOOK_COPIES, COPIES_MESSAGE),
  notes: buildTextSchema(MAX_NOTES_LENGTH),
});

export type BookFormInput = z.input<typeof bookFormSchema>;
export type BookFormOutput = z.output<typeof bookFormSchema>;

export function buildBookFormInput(book: Book | undefined, isbn = ''): BookFormInput {
  return {
    isbn: book?.isbn ?? isbn,
    title: book && !isUntitled(book) ? book.title : '',
    author: book?.author ?? '',
    classId: book?.classId ?? null,
    subjectId: book?.subjectId ?? null,
    gradeLevel: book?.gradeLevel ?? '',
    copies: book?.copies ?? 1,
    notes: book?.notes ?? '',
  };
}

/** Returns null for the first ten digits of an ISBN-13, which can pass as an ISBN-10 by chance. */
export function parseCompleteIsbn(text: string): string | null {
  return PARTIAL_ISBN_13_PATTERN.test(compactIsbn(text)) ? null : (parseIsbn(text).isbn ?? null);
}

/** The grade follows the class, unless it was set to differ from the previous class's grade. */
export function getGradeForClass(
  gradeLevel: string,
  previousClass: ClassGroup | undefined,
  nextClass: ClassGroup | undefined,
): string {
  const followsClass = gradeLevel === '' || gradeLevel === previousClass?.gradeLevel;
  return followsClass && nextClass?.gradeLevel ? nextClass.gradeLevel : gradeLevel;
}
