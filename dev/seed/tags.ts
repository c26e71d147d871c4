import { randomUUID } from 'node:crypto';
import { startOfHour, subDays } from 'date-fns';
import { countBy } from 'lodash';
import { getCodeValue } from '../../src/domain/tagCode';
import type { TestUser } from '../api/accounts';
import type { Schemas } from '../api/ApiClient';
import type { Classes } from './classes';
import type { Staff } from './school';

/** Repeats over each member's books: days since printing, a draft, or no tag. */
const TAG_HISTORY = [1, 9, 'draft', 16, 9, 'untagged', 23, 30, 1, 'untagged', 37, 16] as const;

/** Drafts for 4B that show the other target types. */
const CLASSROOM_TAGS = [
  { templateId: 'folder-tab', targetType: 'folder', targetLabel: 'Science notes' },
  { templateId: 'class-tab', targetType: 'file', targetLabel: 'Reading records' },
  { templateId: 'page-sticker', targetType: 'page', targetLabel: 'Best work' },
] as const;

interface TagSources {
  school: Schemas['SchoolRecord'];
  staff: Staff;
  classes: Classes;
  students: Schemas['StudentRecord'][];
  books: Schemas['BookRecord'][];
}

function buildTags(
  { school, students }: TagSources,
  books: Schemas['BookRecord'][],
): Schemas['TagEdit'][] {
  const now = startOfHour(new Date());
  return books.flatMap((book, index) => {
    const history = TAG_HISTORY[index % TAG_HISTORY.length] ?? 'untagged';
    if (history === 'untagged') {
      return [];
    }
    const id = randomUUID();
    const roster = students.filter(student => student.classId === book.classId);
    return {
      id,
      templateId: 'book-label',
      targetType: 'book',
      targetId: book.id,
      targetLabel: book.title,
      studentName: roster[index % roster.length]?.name,
      classId: book.classId,
      schoolName: school.name,
      codeType: 'qr',
      codeValue: getCodeValue(id, book.isbn),
      state: history === 'draft' ? 'draft' : 'printed',
      printedAt: history === 'draft' ? null : subDays(now, history).toISOString(),
    };
  });
}

function buildClassroomTags({ school, classes }: TagSources): Schemas['TagEdit'][] {
  return CLASSROOM_TAGS.map(tag => {
    const id = randomUUID();
    const codeValue = getCodeValue(id, null);
    return {
      ...tag,
      id,
      classId: classes['4B'].id,
      schoolName: school.name,
      codeType: 'qr',
      codeValue,
    };
  });
}

/** Records the usage event that the app would have sent for each print job. */
async function seedPrintEvents(user: TestUser, tags: Schemas['TagRecord'][]): Promise<void> {
  const printTimes = tags.flatMap(tag => tag.printedAt ?? []);
  await user.api.saveRecords(
    'events',
    Object.entries(countBy(printTimes)).map(([at, labelCount]) => ({
      type: 'tag_print',
      at,
      labelCount,
    })),
  );
}

/** Teachers tag the books of their classes, and the librarian those of no class. */
export async function seedTags(sources: TagSources): Promise<void> {
  const { staff, classes, books } = sources;

  function getTaggerId(book: Schemas['BookRecord']): string {
    const classGroup = Object.values(classes).find(({ id }) => id === book.classId);
    return classGroup?.teacherIds[0] ?? staff.librarian.userId;
  }

  for (const user of Object.values(staff)) {
    const ownBooks = books.filter(book => getTaggerId(book) === user.userId);
    await seedPrintEvents(user, await user.api.saveRecords('tags', buildTags(sources, ownBooks)));
  }
  await staff.maya.api.saveRecords('tags', buildClassroomTags(sources));
}
