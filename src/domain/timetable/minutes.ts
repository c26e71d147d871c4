import type { TimeOfDay } from '../calendar';

/** Returns the minutes since midnight. */
export function parseMinutes(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `minutes` is counted from midnight and must be below 24 hours. */
export function formatMinutes(minutes: number): TimeOfDay {
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}
