import type { TimeSlot } from '../../types/records';
import { formatWeekDay } from '../calendar';
import { formatMinutes, parseMinutes } from './minutes';
import { formatTimeRange, hasSameTimes, isOverlapping, listDaySlots } from './slots';
import type { TimeRange } from './types';

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

export interface RetimingRequest extends TimeRange {
  /** Also changes the slots of other days that have the same times. */
  appliesToAllDays: boolean;
  /** Moves the day's later slots as far as the end time moves. */
  shiftsLaterSlots: boolean;
}

type Retiming = { changedSlots: TimeSlot[]; error?: never } | { error: string };

function shiftTime(time: string, shiftMin: number): string {
  return formatMinutes(parseMinutes(time) + shiftMin);
}

function retimeDay(daySlots: TimeSlot[], slot: TimeSlot, request: RetimingRequest): Retiming {
  const { start, end } = request;
  const shiftMin = request.shiftsLaterSlots ? parseMinutes(end) - parseMinutes(slot.end) : 0;
  const laterSlots = shiftMin === 0 ? [] : daySlots.filter(other => other.start >= slot.end);
  if (laterSlots.some(other => parseMinutes(other.end) + shiftMin > LAST_MINUTE_OF_DAY)) {
    return { error: `${formatWeekDay(slot.day, 'long')} would run past midnight.` };
  }
  const changedSlots = [
    { ...slot, start, end },
    ...laterSlots.map(other => ({
      ...other,
      start: shiftTime(other.start, shiftMin),
      end: shiftTime(other.end, shiftMin),
    })),
  ];
  const overlapped = daySlots
    .filter(other => other.id !== slot.id && !laterSlots.includes(other))
    .find(other => changedSlots.some(changed => isOverlapping(changed, other)));
  if (overlapped) {
    const name = `${formatWeekDay(slot.day, 'long')}'s ${overlapped.kind}`;
    return { error: `That overlaps ${name} from ${formatTimeRange(overlapped)}.` };
  }
  return { changedSlots: shiftMin > 0 ? changedSlots.reverse() : changedSlots };
}

/**
 * Returns the slots whose times change, ordered so that saving them one by one never makes two
 * overlap. `slots` is in time order.
 */
export function retimeSlot(
  slots: readonly TimeSlot[],
  slot: TimeSlot,
  request: RetimingRequest,
): Retiming {
  if (request.start >= request.end) {
    return { error: 'It must end after it starts.' };
  }
  const targets = request.appliesToAllDays
    ? slots.filter(other => hasSameTimes(other, slot))
    : [slot];
  const changedSlots: TimeSlot[] = [];
  for (const target of targets) {
    const retiming = retimeDay(listDaySlots(slots, target.day), target, request);
    if (retiming.error !== undefined) {
      return retiming;
    }
    changedSlots.push(...retiming.changedSlots);
  }
  return { changedSlots };
}
