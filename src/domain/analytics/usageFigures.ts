import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import type { UsageEvent } from '../../types/records';
import {
  addCalendarDays,
  getWeekStart,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
} from '../calendar';
import { listWeekStarts } from './ranges';

export const usageSnapshotSchema = z.object({
  isSchoolWide: z.boolean(),
  weeks: z.array(z.object({ weekStart: z.string(), counts: z.record(z.string(), z.number()) })),
  /** Device time in epoch milliseconds. */
  fetchedAt: z.number(),
  /** Events that were sent but unacknowledged at `fetchedAt`, which `weeks` may include. */
  inFlightEventIds: z.array(z.string()),
});

/** The server's last usage summary, as this device stores it. */
export type UsageSnapshot = z.infer<typeof usageSnapshotSchema>;

export interface WeekCount {
  weekStart: CalendarDate;
  count: number;
}

export interface WeeklySeries {
  weeks: WeekCount[];
  totalCount: number;
  /** The count of the week before the first. */
  precedingCount: number;
}

export interface UsageFigures {
  fetchedAt: number;
  series: Record<UsageEvent['type'], WeeklySeries>;
}

/** Adds `outboxEvents` to `snapshot`, except those that the server may have counted already. */
export function computeUsageFigures(
  snapshot: UsageSnapshot,
  outboxEvents: readonly UsageEvent[],
  range: DateRange,
): UsageFigures {
  const inFlightIds = new Set(snapshot.inFlightEventIds);
  const countsByWeek = new Map(snapshot.weeks.map(week => [week.weekStart, { ...week.counts }]));
  for (const { type, at, labelCount } of outboxEvents.filter(({ id }) => !inFlightIds.has(id))) {
    const weekStart = getWeekStart(toCalendarDate(new Date(at)));
    const counts = countsByWeek.get(weekStart) ?? {};
    counts[type] = (counts[type] ?? 0) + (labelCount ?? 1);
    countsByWeek.set(weekStart, counts);
  }

  const weekStarts = listWeekStarts(range);
  const buildSeries = (type: UsageEvent['type']): WeeklySeries => {
    const getCount = (weekStart: CalendarDate): number => countsByWeek.get(weekStart)?.[type] ?? 0;
    return {
      weeks: weekStarts.map(weekStart => ({ weekStart, count: getCount(weekStart) })),
      totalCount: sumBy(weekStarts, getCount),
      precedingCount: getCount(addCalendarDays(getWeekStart(range.start), -7)),
    };
  };
  return {
    fetchedAt: snapshot.fetchedAt,
    series: {
      scan: buildSeries('scan'),
      tag_print: buildSeries('tag_print'),
      plan_create: buildSeries('plan_create'),
      plan_export: buildSeries('plan_export'),
      ai_generate: buildSeries('ai_generate'),
    },
  };
}

/** Returns the largest count, and at least 1 so that it can be a divisor. */
export function getScaleMaximum(weeks: readonly WeekCount[]): number {
  return Math.max(1, ...weeks.map(week => week.count));
}
