import type { TimeSlot } from '../../types/records';
import { parseMinutes } from './minutes';
import type { TimeRange } from './types';

export function getDurationMin({ start, end }: TimeRange): number {
  return parseMinutes(end) - parseMinutes(start);
}

export function hasSameTimes(first: TimeRange, second: TimeRange): boolean {
  return first.start === second.start && first.end === second.end;
}

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsTime({ start, end }: TimeRange, time: string): boolean {
  return start <= time && time < end;
}

export function formatTimeRange({ start, end }: TimeRange): string {
  return `${start} to ${end}`;
}

export function listDaySlots(slots: readonly TimeSlot[], day: number): TimeSlot[] {
  return slots.filter(slot => slot.day === day);
}

export function listDayPeriods(slots: readonly TimeSlot[], day: number): TimeSlot[] {
  return listDaySlots(slots, day).filter(slot => slot.kind === 'period');
}
