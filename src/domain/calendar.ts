import { addDays, format, getISODay, parseISO, startOfISOWeek } from 'date-fns';

/** A day without a time zone, as `yyyy-MM-dd`. Such strings sort in date order. */
export type CalendarDate = string;

/** A time on the clock, as `HH:mm`. */
export type TimeOfDay = string;

/** Both ends are included. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

/** ISO weekdays: Monday is 1. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const A_MONDAY: CalendarDate = '2024-01-01';

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** `pattern` is a date-fns format, such as `d MMM`. */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
  return format(parseCalendarDate(date), pattern);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function getWeekDay(date: CalendarDate): number {
  return getISODay(parseCalendarDate(date));
}

export function formatWeekDay(weekDay: number, length: 'short' | 'long'): string {
  const date = addCalendarDays(A_MONDAY, weekDay - 1);
  return formatCalendarDate(date, length === 'short' ? 'EEE' : 'EEEE');
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}

/** Lists the school days of the Monday-to-Sunday week that contains `date`. */
export function listSchoolDates(date: CalendarDate, weekDays: readonly number[]): CalendarDate[] {
  const weekStart = getWeekStart(date);
  return weekDays.map(weekDay => addCalendarDays(weekStart, weekDay - 1));
}

/** Returns the first to the last school day of the week that contains `date`. */
export function getSchoolWeek(date: CalendarDate, weekDays: readonly number[]): DateRange {
  const weekStart = getWeekStart(date);
  return {
    start: addCalendarDays(weekStart, Math.min(...weekDays) - 1),
    end: addCalendarDays(weekStart, Math.max(...weekDays) - 1),
  };
}

/** Formats as "11 to 15 Jan", or as "28 Dec to 1 Jan" across months. */
export function formatDateRange(range: DateRange, monthPattern: 'MMM' | 'MMMM' = 'MMM'): string {
  const end = formatCalendarDate(range.end, `d ${monthPattern}`);
  if (range.start === range.end) {
    return end;
  }
  const isSameMonth = range.start.slice(0, 7) === range.end.slice(0, 7);
  return `${formatCalendarDate(range.start, isSameMonth ? 'd' : `d ${monthPattern}`)} to ${end}`;
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return format(instant, 'HH:mm');
}
