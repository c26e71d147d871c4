import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import { addCalendarDays, type CalendarDate, formatCalendarDate, getWeekStart } from '../calendar';
import type { PlanView } from './planView';

export interface PlanWeek {
  weekStart: CalendarDate;
  views: PlanView[];
}

/**
 * Groups plans that are in teaching order. The current week, empty or not, leads the later weeks;
 * the earlier weeks are newest first.
 */
export function groupPlansByWeek(
  views: readonly PlanView[],
  today: CalendarDate,
): { upcomingWeeks: PlanWeek[]; pastWeeks: PlanWeek[] } {
  const currentWeekStart = getWeekStart(today);
  const findWeekStart = memoize(getWeekStart);
  const viewsByWeek = groupBy(views, ({ plan }) => findWeekStart(plan.date));
  const weeks = Object.entries({ [currentWeekStart]: [], ...viewsByWeek }).map(
    ([weekStart, weekViews]) => ({ weekStart, views: weekViews }),
  );
  const [upcomingWeeks, pastWeeks] = partition(weeks, week => week.weekStart >= currentWeekStart);
  return { upcomingWeeks, pastWeeks: pastWeeks.reverse() };
}

export function formatWeekTitle(weekStart: CalendarDate, today: CalendarDate): string {
  const currentWeekStart = getWeekStart(today);
  const relativeTitles = {
    [addCalendarDays(currentWeekStart, -7)]: 'Last week',
    [currentWeekStart]: 'This week',
    [addCalendarDays(currentWeekStart, 7)]: 'Next week',
  };
  const pattern = weekStart.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy';
  return relativeTitles[weekStart] ?? `Week of ${formatCalendarDate(weekStart, pattern)}`;
}
