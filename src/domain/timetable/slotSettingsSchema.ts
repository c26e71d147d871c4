import { z } from 'zod';
import { parseMinutes } from './minutes';
import {
  type DaySettings,
  generateDaySlots,
  MAX_PERIOD_MIN,
  MAX_SLOTS_PER_DAY,
  MIN_PERIOD_MIN,
} from './slotGeneration';

const MIN_BREAK_MIN = 5;
const MAX_BREAK_MIN = 240;

interface SettingsIssue {
  path: (string | number)[];
  message: string;
}

function buildMinutesSchema(min: number, max: number, message: string): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}

function listBreakIssues({ dayStart, dayEnd, breaks }: DaySettings): SettingsIssue[] {
  return breaks.flatMap(({ start, durationMin }, index) => {
    const path = ['breaks', index, 'start'];
    const startMin = parseMinutes(start);
    const endMin = startMin + durationMin;
    if (start < dayStart || endMin > parseMinutes(dayEnd)) {
      return [{ path, message: `Keep it between ${dayStart} and ${dayEnd}.` }];
    }
    const overlapped = breaks.slice(0, index).find(other => {
      const otherStartMin = parseMinutes(other.start);
      return startMin < otherStartMin + other.durationMin && otherStartMin < endMin;
    });
    return overlapped ? [{ path, message: `This overlaps the break at ${overlapped.start}.` }] : [];
  });
}

function listIssues(settings: DaySettings): SettingsIssue[] {
  if (settings.dayStart >= settings.dayEnd) {
    return [{ path: ['dayEnd'], message: 'The day must end after it starts.' }];
  }
  const breakIssues = listBreakIssues(settings);
  if (breakIssues.length > 0) {
    return breakIssues;
  }
  const slots = generateDaySlots(settings);
  if (slots.length > MAX_SLOTS_PER_DAY) {
    const message = `That makes ${slots.length} periods and breaks, and a day holds ${MAX_SLOTS_PER_DAY}. Lengthen the periods or shorten the day.`;
    return [{ path: ['periodMin'], message }];
  }
  return slots.some(slot => slot.kind === 'period')
    ? []
    : [{ path: ['dayEnd'], message: `Leave room for a period of ${MIN_PERIOD_MIN} minutes.` }];
}

export const slotSettingsSchema = z
  .object({
    dayStart: z.string(),
    dayEnd: z.string(),
    periodMin: buildMinutesSchema(
      MIN_PERIOD_MIN,
      MAX_PERIOD_MIN,
      `A period lasts ${MIN_PERIOD_MIN} to ${MAX_PERIOD_MIN} minutes.`,
    ),
    breaks: z.array(
      z.object({
        start: z.string(),
        durationMin: buildMinutesSchema(
          MIN_BREAK_MIN,
          MAX_BREAK_MIN,
          `A break lasts ${MIN_BREAK_MIN} to ${MAX_BREAK_MIN} minutes.`,
        ),
      }),
    ),
    days: z.array(z.number()).min(1, 'Choose at least one day.'),
  })
  .superRefine(
    (settings, context) => {
      for (const issue of listIssues(settings)) {
        context.addIssue({ code: 'custom', ...issue });
      }
    },
    // Generation needs valid lengths: with a `periodMin` of 0 it would not terminate.
    { when: ({ issues }) => issues.length === 0 },
  );

export type SlotSettingsInput = z.input<typeof slotSettingsSchema>;
export type SlotSettings = z.output<typeof slotSettingsSchema>;
