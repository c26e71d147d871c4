import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import type { TagTemplate } from '../../constants/tagTemplates';
import type { Book, Tag } from '../../types/records';
import { MAX_TAG_COPIES } from '../labels/pagination';
import { formatNumber } from '../text';
import type { TagValues } from './tagLabel';

const MAX_BOOKS_PER_BATCH = 5000;
/** A `classId` that gives each tag the class of its own book. */
export const BOOK_CLASS_ID = 'book';
export const MISSING_BOOK_MESSAGE = 'Choose the book that this tag is for.';

const COPIES_MESSAGE = `Choose 1 to ${MAX_TAG_COPIES}.`;

export const tagFormSchema = z
  .object({
    templateId: z.string(),
    targetType: z.enum(['book', 'folder', 'file', 'page']),
    bookIds: z.array(z.string()),
    /** The title on an existing tag whose book has been deleted. */
    deletedBookTitle: z.string().nullable(),
    /** The name of a folder, file or page. */
    targetName: z.string().trim().max(MAX_TITLE_LENGTH),
    isWholeClass: z.boolean(),
    studentName: z.string().max(MAX_NAME_LENGTH).nullable(),
    classId: z.string().nullable(),
    schoolName: z.string().trim().max(MAX_NAME_LENGTH),
    codeType: z.enum(['none', 'qr', 'barcode']),
    copies: z.number().min(1, COPIES_MESSAGE).max(MAX_TAG_COPIES, COPIES_MESSAGE),
  })
  .superRefine(({ targetType, targetName, bookIds, deletedBookTitle }, context) => {
    const addError = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (targetType !== 'book') {
      if (targetName === '') {
        addError('targetName', `Give the ${targetType} a name.`);
      }
    } else if (bookIds.length === 0 && deletedBookTitle === null) {
      addError('bookIds', MISSING_BOOK_MESSAGE);
    } else if (bookIds.length > MAX_BOOKS_PER_BATCH) {
      addError('bookIds', `Tag up to ${formatNumber(MAX_BOOKS_PER_BATCH)} books at a time.`);
    }
  });

export type TagFormValues = z.infer<typeof tagFormSchema>;

export function getDefaultTargetType(template: TagTemplate): Tag['targetType'] {
  if (template.kind === 'tab') {
    return 'folder';
  }
  return template.id === 'page-sticker' ? 'page' : 'book';
}

interface NewTagContext {
  template: TagTemplate;
  books: readonly Book[];
  schoolName: string;
  teacherClassId: string | null;
}

/** Without a given book, the form starts as a set for the teacher's whole class. */
export function getNewTagFormValues({
  template,
  books,
  schoolName,
  teacherClassId,
}: NewTagContext): TagFormValues {
  return {
    templateId: template.id,
    targetType: books.length > 0 ? 'book' : getDefaultTargetType(template),
    bookIds: books.map(({ id }) => id),
    deletedBookTitle: null,
    targetName: '',
    isWholeClass: books.length === 0 && teacherClassId !== null && template.id !== 'library-label',
    studentName: null,
    classId: books.length > 1 ? BOOK_CLASS_ID : (books[0]?.classId ?? teacherClassId),
    schoolName,
    codeType: template.defaultCodeType,
    copies: 1,
  };
}

export function getExistingTagFormValues(tag: Tag, book: Book | undefined): TagFormValues {
  const {
    templateId,
    targetType,
    targetLabel,
    studentName,
    classId,
    schoolName,
    codeType,
    copies,
  } = tag;
  const isBookTag = targetType === 'book';
  return {
    templateId,
    targetType,
    bookIds: book ? [book.id] : [],
    deletedBookTitle: isBookTag && !book ? targetLabel : null,
    targetName: isBookTag ? '' : targetLabel,
    isWholeClass: false,
    studentName,
    classId,
    schoolName,
    codeType,
    copies,
  };
}

export function hasSeveralBooks({ targetType, bookIds }: TagFormValues): boolean {
  return targetType === 'book' && bookIds.length > 1;
}

/** A class set needs students, and a single target. */
export function isClassSet(form: TagFormValues, classStudentNames: readonly string[]): boolean {
  return form.isWholeClass && classStudentNames.length > 0 && !hasSeveralBooks(form);
}

/**
 * Lists one tag for each book or for each student. While the form has no target, their
 * `targetLabel` is empty.
 */
export function listTagValues(
  form: TagFormValues,
  books: readonly Book[],
  classStudentNames: readonly string[],
): TagValues[] {
  const { templateId, targetType, codeType, copies } = form;
  const isBookTag = targetType === 'book';
  const targetBooks = isBookTag && books.length > 0 ? books : [undefined];
  const typedLabel = isBookTag ? (form.deletedBookTitle ?? '') : form.targetName.trim();
  const studentNames = isClassSet(form, classStudentNames) ? classStudentNames : [form.studentName];

  return targetBooks.flatMap(book =>
    studentNames.map(studentName => ({
      templateId,
      targetType,
      targetId: book?.id ?? null,
      targetLabel: book?.title ?? typedLabel,
      studentName,
      classId: form.classId === BOOK_CLASS_ID ? (book?.classId ?? null) : form.classId,
      schoolName: form.schoolName.trim(),
      codeType,
      copies,
    })),
  );
}
