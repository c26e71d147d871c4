import { randomUUID } from 'node:crypto';
import { type DaySettings, generateDaySlots } from '../../src/domain/timetable/slotGeneration';
import type { TestUser } from './accounts';
import type { Schemas } from './ApiClient';

/** Generates the slots of `days` as the app does, and returns the periods in order of day and time. */
export async function createPeriods(
  admin: TestUser,
  days: readonly number[],
  settings: DaySettings,
): Promise<Schemas['GeneratedSlot'][]> {
  const slots = days.flatMap(day =>
    generateDaySlots(settings).map(({ start, end, kind }) => ({
      id: randomUUID(),
      day,
      start,
      end,
      kind,
    })),
  );
  await admin.api.request('POST', '/slots/regenerate', { slots });
  return slots.filter(slot => slot.kind === 'period');
}
