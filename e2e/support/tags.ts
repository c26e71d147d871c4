import type { Page } from '@playwright/test';
import type { TestUser } from '../../dev/api/accounts';
import type { Schemas } from '../../dev/api/ApiClient';
import { chooseOption, openMenuItem, pressButton } from './navigation';

const FIRST_NAMES = ['Amara', 'Ethan', 'Leo', 'Mei', 'Noah', 'Priya', 'Sofia'];
const LAST_NAMES = ['Brooks', 'Marchetti', 'Okafor', 'Tanaka'];

/** 28 names, in alphabetical order. */
export const STUDENT_NAMES = FIRST_NAMES.flatMap(firstName =>
  LAST_NAMES.map(lastName => `${firstName} ${lastName}`),
);

/** Gives `teacher` the class 4B with 28 students, and the book Charlotte's Web. */
export async function createClassWithBook(
  teacher: TestUser,
  isbn: string | null = '9780064400558',
): Promise<Schemas['BookRecord']> {
  const { id: classId } = await teacher.api.saveRecord('classes', {
    name: '4B',
    gradeLevel: '4',
    teacherIds: [teacher.userId],
  });
  await teacher.api.saveRecords(
    'students',
    STUDENT_NAMES.map(name => ({ name, classId })),
  );
  return teacher.api.saveRecord('books', {
    title: "Charlotte's Web",
    author: 'E. B. White',
    isbn,
    classId,
  });
}

/** Opens the select field whose name matches `fieldName` and chooses `optionName`. */
/** From a top-level screen, opens the editor with the Book label and Charlotte's Web. */
export async function startBookLabel(page: Page): Promise<void> {
  await openMenuItem(page, 'Tags');
  await pressButton(page, 'New tag');
  await pressButton(page, /^Book label,/);
  await chooseOption(page, 'Book', "Charlotte's Web");
}
