import { toCalendarDate } from '../src/domain/calendar';
import type { LessonPlan } from '../src/types/records';
import { buildClass, buildPlan, buildSubject } from './recordBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

export const CLASS_4B = buildClass({ name: '4B' });
export const MATHS = buildSubject({ name: 'Maths' });
export const TODAY = toCalendarDate(new Date());
export const LESSON = {
  classId: CLASS_4B.id,
  subjectId: MATHS.id,
  slotId: null,
  date: TODAY,
  durationMin: 45,
};

export function buildMathsPlan(overrides: Partial<LessonPlan> = {}): LessonPlan {
  return buildPlan({ ...LESSON, title: 'Fractions', ...overrides });
}

/** Renders the app for a teacher, in a school that teaches 4B and Maths on every day of the week. */
export function renderPlansApp({ records, ...options }: RenderAppOptions): Promise<RenderedApp> {
  return renderApp({
    role: 'teacher',
    school: { weekDays: [1, 2, 3, 4, 5, 6, 7] },
    records: { classes: [CLASS_4B], subjects: [MATHS], ...records },
    ...options,
  });
}
