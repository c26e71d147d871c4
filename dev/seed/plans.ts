import { get, mapKeys } from 'lodash';
import { addCalendarDays, getWeekStart, toCalendarDate } from '../../src/domain/calendar';
import { getDurationMin } from '../../src/domain/timetable/slots';
import type { TestUser } from '../api/accounts';
import type { Schemas } from '../api/ApiClient';
import { buildLessonSections, LESSONS_BY_SUBJECT } from './lessons';
import type { Staff } from './school';
import type { SeededTimetable } from './timetable';
import type { Subjects } from './subjects';

/** Repeats over the lessons that are still to come. */
const UPCOMING_STATES = ['ready', 'ready', 'draft'] as const;
const AI_PLAN_INTERVAL = 5;

export interface PlanSources {
  timetable: SeededTimetable;
  subjects: Subjects;
  books: Schemas['BookRecord'][];
}

/** The first `planCount` lessons of the teacher's week that is `weekOffset` weeks from now. */
export function buildWeekPlans(
  { timetable, subjects, books }: PlanSources,
  teacher: TestUser,
  [weekOffset, planCount]: [number, number],
): Schemas['PlanEdit'][] {
  const today = toCalendarDate(new Date());
  const weekStart = addCalendarDays(getWeekStart(today), weekOffset * 7);
  const lessonsBySubjectId = mapKeys(LESSONS_BY_SUBJECT, (_, name) => get(subjects, [name, 'id']));
  const ownPeriods = timetable.periods.flatMap(period =>
    timetable.entries
      .filter(entry => entry.slotId === period.id && entry.teacherId === teacher.userId)
      .map(entry => ({ period, entry })),
  );

  return ownPeriods.slice(0, planCount).flatMap(({ period, entry }, index) => {
    const lessons = lessonsBySubjectId[entry.subjectId] ?? [];
    const earlierCount = ownPeriods
      .slice(0, index)
      .filter(other => other.entry.subjectId === entry.subjectId).length;
    const lesson = lessons.at((earlierCount + weekOffset) % lessons.length);
    if (!lesson) {
      return [];
    }
    const [title, , , bookTitle] = lesson;
    const date = addCalendarDays(weekStart, period.day - 1);
    const durationMin = getDurationMin(period);
    return {
      ...buildLessonSections(lesson, durationMin),
      title,
      date,
      durationMin,
      classId: entry.classId,
      subjectId: entry.subjectId,
      slotId: period.id,
      bookIds: books.filter(book => book.title === bookTitle).map(book => book.id),
      aiGenerated: index % AI_PLAN_INTERVAL === 1,
      state: date < today ? 'taught' : UPCOMING_STATES[index % UPCOMING_STATES.length],
    };
  });
}

export async function seedPlans(staff: Staff, sources: PlanSources): Promise<void> {
  const seedWeeks = async (teacher: TestUser, weeks: [number, number][]): Promise<void> => {
    for (const edit of weeks.flatMap(week => buildWeekPlans(sources, teacher, week))) {
      await teacher.api.saveRecord('plans', edit);
    }
  };
  await Promise.all([
    seedWeeks(staff.maya, [
      [-1, 22],
      [0, 25],
      [1, 4],
    ]),
    seedWeeks(staff.daniel, [[0, 18]]),
    seedWeeks(staff.priya, [[0, 12]]),
    seedWeeks(staff.tomas, [[0, 6]]),
  ]);
}
