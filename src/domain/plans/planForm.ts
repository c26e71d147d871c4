import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { addCalendarDays, type CalendarDate, getWeekDay, listSchoolDates } from '../calendar';
import { formatNumber } from '../text';
import { SECTION_LABELS, type SectionField } from './planView';

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 240;
export const DEFAULT_DURATION_MIN = 45;
export const MAX_TOPIC_LENGTH = 200;
export const MAX_AI_NOTES_LENGTH = 2000;
const MAX_RICH_TEXT_LENGTH = 50_000;
const MAX_BOOK_COUNT = 100;
const DURATION_MESSAGE = `Enter ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN} minutes.`;

/** Who is taught what, and when, while the user may still be choosing. */
export const lessonValuesSchema = z.object({
  classId: z.string().nullable(),
  subjectId: z.string().nullable(),
  slotId: z.string().nullable(),
  date: z.string(),
  durationMin: z.number(),
});
export type LessonValues = z.infer<typeof lessonValuesSchema>;

/** The editor's fields, valid or not. */
export const planValuesSchema = lessonValuesSchema.extend({
  title: z.string(),
  objectives: z.string(),
  activities: z.string(),
  assessment: z.string(),
  bookIds: z.array(z.string()),
  aiGenerated: z.boolean(),
});
export type PlanValues = z.infer<typeof planValuesSchema>;

const validLessonSchema = lessonValuesSchema.extend({
  classId: z.string('Choose a class.'),
  subjectId: z.string('Choose a subject.'),
  durationMin: z
    .int()
    .min(MIN_DURATION_MIN, DURATION_MESSAGE)
    .max(MAX_DURATION_MIN, DURATION_MESSAGE),
});

function buildSectionSchema(field: SectionField): z.ZodString {
  const limit = formatNumber(MAX_RICH_TEXT_LENGTH);
  const message = `Shorten ${SECTION_LABELS[field]}: it holds ${limit} characters, with formatting.`;
  return z.string().max(MAX_RICH_TEXT_LENGTH, message);
}

export const planFormSchema = z.object({
  title: z.string().trim().min(1, 'Give the plan a title.').max(MAX_TITLE_LENGTH),
  ...validLessonSchema.shape,
  objectives: buildSectionSchema('objectives'),
  activities: buildSectionSchema('activities'),
  assessment: buildSectionSchema('assessment'),
  bookIds: z.array(z.string()).max(MAX_BOOK_COUNT, `Link at most ${MAX_BOOK_COUNT} books.`),
  aiGenerated: z.boolean(),
});

export const aiPlanFormSchema = validLessonSchema.extend({
  topic: z.string().trim().max(MAX_TOPIC_LENGTH, `Use at most ${MAX_TOPIC_LENGTH} characters.`),
  notes: z.string().trim().max(MAX_AI_NOTES_LENGTH),
});

export function buildBlankPlanValues(lesson: LessonValues): PlanValues {
  return {
    ...lesson,
    title: '',
    objectives: '',
    activities: '',
    assessment: '',
    bookIds: [],
    aiGenerated: false,
  };
}

/** Applies `changes`. The lesson keeps its period only on the same weekday, class and subject. */
export function moveLesson<T extends LessonValues>(lesson: T, changes: Partial<T>): T {
  const moved = { ...lesson, ...changes };
  const isSamePeriod =
    moved.classId === lesson.classId &&
    moved.subjectId === lesson.subjectId &&
    getWeekDay(moved.date) === getWeekDay(lesson.date);
  return isSamePeriod ? moved : { ...moved, slotId: null };
}

/** Returns `today` if it is a school day, or else the next one. */
export function findNextSchoolDate(today: CalendarDate, weekDays: readonly number[]): CalendarDate {
  const dates = [today, addCalendarDays(today, 7)].flatMap(date => listSchoolDates(date, weekDays));
  return dates.sort().find(date => date >= today) ?? today;
}
