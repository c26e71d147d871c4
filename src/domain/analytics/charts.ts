/** Turns figures into labelled charts, which the screen and the progress report both draw. */

import { format } from 'date-fns';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { accents } from '../../constants/theme';
import { formatCalendarDate, type DateRange } from '../calendar';
import { formatCount, formatNumber, joinDetails } from '../text';
import {
  countPlannedPeriods,
  getCompletionRatio,
  type Completion,
  type NamedCompletion,
  type PlanFigures,
} from './planFigures';
import type { UsageFigures, WeekCount } from './usageFigures';

export interface Analytics {
  range: DateRange;
  isSchoolWide: boolean;
  bookCount: number;
  taggedBookCount: number;
  plans: PlanFigures;
  /** Null until a summary has been fetched on this device. */
  usage: UsageFigures | null;
}

export interface Ring {
  title: string;
  /** From 0 to 1, or null if there is nothing to divide by. */
  ratio: number | null;
  detail: string;
  accent: string;
}

export interface BarRow {
  id: string;
  name: string;
  /** The bar's length, from 0 to 1. */
  ratio: number;
  value: string;
  detail?: string;
  accent: string;
}

export interface BarChart {
  title: string;
  summary: string;
  rows: BarRow[];
  emptyMessage: string;
}

export const WEEKLY_CHART_TITLES = { tag_print: 'Tags printed per week', scan: 'Scans per week' };

export const PLAN_ACTIVITIES = [
  { type: 'plan_create', label: 'Plans created' },
  { type: 'ai_generate', label: 'AI drafts' },
  { type: 'plan_export', label: 'Plan exports' },
] as const;

/** Shows 0% and 100% only when they are exact, and a dash for null. */
export function formatPercent(ratio: number | null): string {
  if (ratio === null) {
    return '–';
  }
  const percent = Math.round(ratio * 100);
  return `${Number.isInteger(ratio) ? percent : clamp(percent, 1, 99)}%`;
}

export function formatTotal(count: number): string {
  return `${formatNumber(count)} in all`;
}

export function describeWeek({ weekStart, count }: WeekCount): string {
  return `Week of ${formatCalendarDate(weekStart, 'd MMM')}: ${formatNumber(count)}`;
}

/** The text alternative of a weekly chart. */
export function describeWeeks(title: string, weeks: readonly WeekCount[]): string {
  return [title, ...weeks.map(describeWeek)].join('. ');
}

export function describeUsageAge({ fetchedAt }: UsageFigures): string {
  return `Scans, printing and activity last updated ${format(fetchedAt, "d MMM yyyy 'at' HH:mm")}.`;
}

export function describeScope({ range, isSchoolWide }: Analytics, ownLabel: string): string {
  const isSameYear = range.start.slice(0, 4) === range.end.slice(0, 4);
  const start = formatCalendarDate(range.start, isSameYear ? 'd MMM' : 'd MMM yyyy');
  const end = formatCalendarDate(range.end, 'd MMM yyyy');
  return joinDetails([isSchoolWide ? 'Whole school' : ownLabel, `${start} to ${end}`]);
}

function describeCompletion(completion: Completion): string {
  const plannedCount = formatNumber(countPlannedPeriods(completion));
  return completion.periodCount > 0
    ? `${plannedCount} of ${formatCount(completion.periodCount, 'period')}`
    : 'No periods on the timetable';
}

export function buildRings({ bookCount, taggedBookCount, plans }: Analytics): Ring[] {
  const bookDetail = [
    `${formatNumber(taggedBookCount)}\u00A0tagged`,
    `${formatNumber(bookCount - taggedBookCount)}\u00A0untagged`,
  ].join(', ');
  return [
    {
      title: 'Books tagged',
      ratio: bookCount > 0 ? taggedBookCount / bookCount : null,
      detail: bookCount > 0 ? bookDetail : 'No books in the library yet',
      accent: accents.success,
    },
    {
      title: 'Plan completion',
      ratio: getCompletionRatio(plans.completion),
      detail: describeCompletion(plans.completion),
      accent: accents.brand,
    },
  ];
}

export function buildSubjectChart({ bySubject }: PlanFigures): BarChart {
  const maximum = Math.max(...bySubject.map(row => row.planCount));
  return {
    title: 'Plans per subject',
    summary: formatTotal(sumBy(bySubject, 'planCount')),
    emptyMessage: 'No lesson plans on these dates.',
    rows: bySubject.map(({ subject, planCount }) => ({
      id: subject.id,
      name: subject.name,
      ratio: planCount / maximum,
      value: formatNumber(planCount),
      accent: subject.colour,
    })),
  };
}

function buildCompletionRow(row: NamedCompletion): BarRow {
  const ratio = getCompletionRatio(row);
  return {
    id: row.id,
    name: row.name,
    ratio: ratio ?? 0,
    value: formatPercent(ratio),
    detail: describeCompletion(row),
    accent: ratio === 1 ? accents.success : accents.brand,
  };
}

/** Returns no charts unless the figures cover the whole school. */
export function buildProgressCharts({ isSchoolWide, plans }: Analytics): BarChart[] {
  if (!isSchoolWide) {
    return [];
  }
  return [
    {
      title: 'Progress by teacher',
      summary: 'Lowest first',
      emptyMessage: 'Teachers appear here once they join your school.',
      rows: plans.byTeacher.map(buildCompletionRow),
    },
    {
      title: 'Progress by class',
      summary: 'Lowest first',
      emptyMessage: 'Classes appear here once you add them.',
      rows: plans.byClass.map(buildCompletionRow),
    },
  ];
}
