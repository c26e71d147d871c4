import { addCalendarDays, getWeekDay, type CalendarDate } from '../calendar';

/** Returns the first date from `date` on that falls on one of `weekDays`, which is not empty. */
export function findDateOnWeekDays(date: CalendarDate, weekDays: readonly number[]): CalendarDate {
  const dayCounts = weekDays.map(weekDay => (weekDay - getWeekDay(date) + 7) % 7);
  return addCalendarDays(date, Math.min(...dayCounts));
}
