import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import takeRightWhile from 'lodash/takeRightWhile';
import type { TimeSlot } from '../../types/records';
import { formatMinutes, parseMinutes } from './minutes';
import { getDurationMin } from './slots';
import type { TimeRange } from './types';

export const MIN_PERIOD_MIN = 20;
export const MAX_PERIOD_MIN = 120;
export const MAX_SLOTS_PER_DAY = 14;

interface BreakSettings {
  start: string;
  durationMin: number;
}

export interface DaySettings {
  dayStart: string;
  dayEnd: string;
  periodMin: number;
  breaks: BreakSettings[];
}

export interface GeneratedSlot extends TimeRange {
  kind: TimeSlot['kind'];
  /** Whether a break or the end of the day makes this period shorter than `periodMin`. */
  isShortened: boolean;
}

function generatePeriods(fromMin: number, untilMin: number, periodMin: number): GeneratedSlot[] {
  const periods: GeneratedSlot[] = [];
  for (let startMin = fromMin; untilMin - startMin >= MIN_PERIOD_MIN; startMin += periodMin) {
    const endMin = Math.min(startMin + periodMin, untilMin);
    periods.push({
      kind: 'period',
      start: formatMinutes(startMin),
      end: formatMinutes(endMin),
      isShortened: endMin - startMin < periodMin,
    });
  }
  return periods;
}

/**
 * Fills the time between breaks with periods, dropping a remainder below `MIN_PERIOD_MIN`.
 * The breaks must lie inside the day and must not overlap: see `slotSettingsSchema`.
 */
export function generateDaySlots(settings: DaySettings): GeneratedSlot[] {
  const slots: GeneratedSlot[] = [];
  let cursorMin = parseMinutes(settings.dayStart);
  for (const { start, durationMin } of sortBy(settings.breaks, 'start')) {
    slots.push(...generatePeriods(cursorMin, parseMinutes(start), settings.periodMin));
    cursorMin = parseMinutes(start) + durationMin;
    slots.push({ kind: 'break', start, end: formatMinutes(cursorMin), isShortened: false });
  }
  slots.push(...generatePeriods(cursorMin, parseMinutes(settings.dayEnd), settings.periodMin));
  return slots;
}

/** Recovers the settings from one day's slots in time order, or returns null without a period. */
export function inferDaySettings(
  slots: readonly (TimeRange & Pick<TimeSlot, 'kind'>)[],
): DaySettings | null {
  const firstSlot = slots.at(0);
  const lastSlot = slots.at(-1);
  const durations = slots.filter(slot => slot.kind === 'period').map(getDurationMin);
  const counts = countBy(durations);
  const periodMin = maxBy(durations, duration => counts[duration]);
  if (!firstSlot || !lastSlot || periodMin === undefined) {
    return null;
  }
  return {
    dayStart: firstSlot.start,
    dayEnd: lastSlot.end,
    periodMin,
    breaks: slots
      .filter(slot => slot.kind === 'break')
      .map(slot => ({ start: slot.start, durationMin: getDurationMin(slot) })),
  };
}

/** Suggests the middle of the periods after the last break. */
export function suggestBreakStart(slots: readonly GeneratedSlot[]): string | undefined {
  const periods = takeRightWhile(slots, slot => slot.kind === 'period');
  return periods[Math.floor(periods.length / 2)]?.start;
}
