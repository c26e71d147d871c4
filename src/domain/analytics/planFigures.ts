import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { ClassGroup, LessonPlan, Member, Subject } from '../../types/records';
import { getWeekDay, type DateRange } from '../calendar';
import type { Lesson } from '../timetable/types';
import { countWeekDays } from './ranges';

export interface Completion {
  /** Plans that are ready or taught. It can exceed `periodCount`. */
  planCount: number;
  periodCount: number;
}

export interface NamedCompletion extends Completion {
  id: string;
  name: string;
}

export interface PlanFigures {
  completion: Completion;
  /** Includes drafts. In descending order, without subjects that have no plan. */
  bySubject: { subject: Subject; planCount: number }[];
  byTeacher: NamedCompletion[];
  byClass: NamedCompletion[];
}

/** Members, classes and subjects are in name order, which breaks ties. */
export interface PlanSources {
  plans: readonly LessonPlan[];
  lessons: readonly Lesson[];
  members: readonly Member[];
  classes: readonly ClassGroup[];
  subjects: readonly Subject[];
  weekDays: readonly number[];
}

export function countPlannedPeriods({ planCount, periodCount }: Completion): number {
  return Math.min(planCount, periodCount);
}

/** From 0 to 1, or null without periods. */
export function getCompletionRatio(completion: Completion): number | null {
  const { periodCount } = completion;
  return periodCount > 0 ? countPlannedPeriods(completion) / periodCount : null;
}

/** Lowest completion first, and rows without periods last. */
function sortByCompletion(rows: NamedCompletion[]): NamedCompletion[] {
  return sortBy(rows, row => getCompletionRatio(row) ?? Infinity);
}

/** Counts plans and periods on school days only, like the count of this week's plans on Home. */
export function computePlanFigures(sources: PlanSources, range: DateRange): PlanFigures {
  const plans = sources.plans
    .filter(({ date }) => range.start <= date && date <= range.end)
    .filter(({ date }) => sources.weekDays.includes(getWeekDay(date)));
  const completedPlans = plans.filter(({ state }) => state === 'ready' || state === 'taught');
  const lessons = sources.lessons.filter(({ slot }) => sources.weekDays.includes(slot.day));
  const dateCounts = countWeekDays(range);

  const createCompletionLookup = (
    planField: 'ownerId' | 'classId',
    entryField: 'teacherId' | 'classId',
  ): ((id: string) => Completion) => {
    const planCounts = countBy(completedPlans, planField);
    const lessonsById = groupBy(lessons, ({ entry }) => entry[entryField]);
    return id => ({
      planCount: planCounts[id] ?? 0,
      periodCount: sumBy(lessonsById[id], ({ slot }) => dateCounts[slot.day] ?? 0),
    });
  };
  const getTeacherCompletion = createCompletionLookup('ownerId', 'teacherId');
  const getClassCompletion = createCompletionLookup('classId', 'classId');

  const byTeacher = sources.members.flatMap(({ id, displayName, role }) => {
    const row = { id, name: displayName, ...getTeacherCompletion(id) };
    return role === 'teacher' || row.periodCount > 0 || row.planCount > 0 ? [row] : [];
  });
  const byClass = sources.classes.map(({ id, name }) => ({ id, name, ...getClassCompletion(id) }));
  const subjectCounts = countBy(plans, 'subjectId');
  const bySubject = sources.subjects
    .map(subject => ({ subject, planCount: subjectCounts[subject.id] ?? 0 }))
    .filter(({ planCount }) => planCount > 0);

  return {
    // Capped per teacher, so that one teacher's extra plans do not cover another's periods.
    completion: {
      planCount: sumBy(byTeacher, countPlannedPeriods),
      periodCount: sumBy(byTeacher, 'periodCount'),
    },
    bySubject: sortBy(bySubject, ({ planCount }) => -planCount),
    byTeacher: sortByCompletion(byTeacher),
    byClass: sortByCompletion(byClass),
  };
}
