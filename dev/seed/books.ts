import type { Schemas } from '../api/ApiClient';
import { BOOK_GROUPS } from './bookGroups';
import type { Classes } from './classes';
import type { Staff } from './school';
import type { Subjects } from './subjects';

const COPY_COUNTS = [6, 2, 1, 3, 1, 4, 1, 2];

export function seedBooks(
  { librarian }: Staff,
  classes: Classes,
  subjects: Subjects,
): Promise<Schemas['BookRecord'][]> {
  const edits = BOOK_GROUPS.flatMap(({ className, subjectName, books }) => {
    const classGroup = className && classes[className];
    return books.map(([title, author, isbn], index) => ({
      title,
      author,
      isbn,
      classId: classGroup?.id,
      gradeLevel: classGroup?.gradeLevel,
      subjectId: subjects[subjectName].id,
      copies: COPY_COUNTS[index % COPY_COUNTS.length],
    }));
  });
  return librarian.api.saveRecords('books', edits);
}
