import groupBy from 'lodash/groupBy';
import {
  addCalendarDays,
  type CalendarDate,
  type DateRange,
  getSchoolWeek,
  getWeekDay,
  WEEK_DAYS,
} from '../calendar';
import { compareNames } from '../text';
import type { PlanView } from './planView';

/** A web view typesets the whole document in memory. */
export const MAX_EXPORT_PLAN_COUNT = 500;

export type ExportPreset = 'thisWeek' | 'nextWeek' | 'custom';

export interface ExportPeriod extends DateRange {
  weekDays: readonly number[];
}

export interface SubjectGroup {
  subjectId: string;
  subjectName: string;
  subjectColor: string;
  planCount: number;
  classGroups: { className: string; views: PlanView[] }[];
}

/** A week covers only the school's days; a custom range covers every day. */
export function getExportPeriod(
  preset: ExportPreset,
  context: { today: CalendarDate; weekDays: readonly number[]; customRange: DateRange },
): ExportPeriod {
  const { today, weekDays, customRange } = context;
  if (preset === 'custom') {
    return { ...customRange, weekDays: WEEK_DAYS };
  }
  const date = preset === 'nextWeek' ? addCalendarDays(today, 7) : today;
  return { ...getSchoolWeek(date, weekDays), weekDays };
}

export function isInExportPeriod(date: CalendarDate, period: ExportPeriod): boolean {
  return date >= period.start && date <= period.end && period.weekDays.includes(getWeekDay(date));
}

function groupByName(
  views: readonly PlanView[],
  idField: 'subjectId' | 'classId',
  nameField: 'subjectName' | 'className',
): { first: PlanView; views: PlanView[] }[] {
  // Grouping by id keeps two classes of the same name apart.
  return Object.values(groupBy(views, view => view.plan[idField]))
    .flatMap(group => (group[0] ? [{ first: group[0], views: group }] : []))
    .sort((left, right) => compareNames(left.first[nameField], right.first[nameField]));
}

/** Groups by subject, then class. Each class keeps the order of `views`. */
export function groupPlansForExport(views: readonly PlanView[]): SubjectGroup[] {
  return groupByName(views, 'subjectId', 'subjectName').map(subject => ({
    subjectId: subject.first.plan.subjectId,
    subjectName: subject.first.subjectName,
    subjectColor: subject.first.subjectColor,
    planCount: subject.views.length,
    classGroups: groupByName(subject.views, 'classId', 'className').map(classGroup => ({
      className: classGroup.first.className,
      views: classGroup.views,
    })),
  }));
}
