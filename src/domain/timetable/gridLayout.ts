import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { TimeSlot } from '../../types/records';
import { hasSameTimes } from './slots';

export interface GridMetrics {
  periodHeight: number;
  breakHeight: number;
  /** The least distance between two time labels. */
  labelHeight: number;
}

export interface TimeAxis {
  height: number;
  startTimes: string[];
  getOffset(time: string): number;
}

/**
 * Gives each start and end time the smallest offset at which every slot has its minimum height.
 * Days with the same times form even rows, and days with different times stay aligned by the clock.
 */
export function buildTimeAxis(slots: readonly TimeSlot[], metrics: GridMetrics): TimeAxis {
  const startTimes = sortBy(uniq(slots.map(slot => slot.start)));
  const times = sortBy(uniq([...startTimes, ...slots.map(slot => slot.end)]));
  const offsets = new Map<string, number>();
  const getOffset = (time: string): number => offsets.get(time) ?? 0;
  let height = 0;
  let nextLabelOffset = 0;
  for (const time of times) {
    for (const slot of slots.filter(({ end }) => end === time)) {
      const slotHeight = slot.kind === 'period' ? metrics.periodHeight : metrics.breakHeight;
      height = Math.max(height, getOffset(slot.start) + slotHeight);
    }
    if (startTimes.includes(time)) {
      height = Math.max(height, nextLabelOffset);
      nextLabelOffset = height + metrics.labelHeight;
    }
    offsets.set(time, height);
  }
  return { height, startTimes, getOffset };
}

/** Returns the breaks that every column has at the same time, which are drawn as one band. */
export function listSharedBreaks(columns: readonly (readonly TimeSlot[])[]): TimeSlot[] {
  return (columns.at(0) ?? []).filter(candidate =>
    columns.every(slots =>
      slots.some(slot => slot.kind === 'break' && hasSameTimes(slot, candidate)),
    ),
  );
}
