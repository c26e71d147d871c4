import { differenceInCalendarISOWeeks, eachDayOfInterval, getISODay } from 'date-fns';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import {
  addCalendarDays,
  getWeekStart,
  parseCalendarDate,
  type CalendarDate,
  type DateRange,
} from '../calendar';

export type RangePreset = 'thisWeek' | 'sixWeeks' | 'thisTerm';

/** The server's limit for one usage summary. */
export const MAX_WEEK_COUNT = 52;

/** Returns `weekCount` whole weeks, of which the last contains `date`. */
export function getRecentWeeks(date: CalendarDate, weekCount: number): DateRange {
  const weekStart = getWeekStart(date);
  return {
    start: addCalendarDays(weekStart, -7 * (weekCount - 1)),
    end: addCalendarDays(weekStart, 6),
  };
}

/** A term that has not started yet is represented by its first week. */
function getTermRange(today: CalendarDate, termStart: CalendarDate): DateRange {
  const { start, end } = getRecentWeeks(termStart > today ? termStart : today, MAX_WEEK_COUNT);
  return { start: termStart > start ? termStart : start, end };
}

/** Every range ends on a Sunday, so that plans for the rest of the week count. */
export function getPresetRange(
  preset: RangePreset,
  today: CalendarDate,
  termStart: CalendarDate,
): DateRange {
  switch (preset) {
    case 'thisWeek':
      return getRecentWeeks(today, 1);
    case 'sixWeeks':
      return getRecentWeeks(today, 6);
    case 'thisTerm':
      return getTermRange(today, termStart);
  }
}

/** Early in a term, six weeks would count periods from before the term as unplanned. */
export function getDefaultPreset(today: CalendarDate, termStart: CalendarDate): RangePreset {
  const { start } = getPresetRange('sixWeeks', today, termStart);
  return start < termStart && termStart <= today ? 'thisTerm' : 'sixWeeks';
}

/** Lists the Monday of each week that overlaps `range`. */
export function listWeekStarts({ start, end }: DateRange): CalendarDate[] {
  const lastIndex = differenceInCalendarISOWeeks(parseCalendarDate(end), parseCalendarDate(start));
  return times(lastIndex + 1, index => addCalendarDays(getWeekStart(start), index * 7));
}

/** Counts the dates in `range` by ISO weekday. A weekday that does not occur has no key. */
export function countWeekDays({ start, end }: DateRange): Partial<Record<number, number>> {
  const days = eachDayOfInterval({ start: parseCalendarDate(start), end: parseCalendarDate(end) });
  return countBy(days, day => getISODay(day));
}
