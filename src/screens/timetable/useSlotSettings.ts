import { useMemo, useState } from 'react';
import {
  generateDaySlots,
  inferDaySettings,
  suggestBreakStart,
  type DaySettings,
  type GeneratedSlot,
} from '../../domain/timetable/slotGeneration';
import { listDaySlots } from '../../domain/timetable/slots';
import {
  slotSettingsSchema,
  type SlotSettings,
  type SlotSettingsInput,
} from '../../domain/timetable/slotSettingsSchema';
import { useAppStore } from '../../hooks/useAppStore';
import { selectSchool } from '../../store/selectors/session';
import { selectSlots } from '../../store/selectors/timetable';
import type { RootState } from '../../store/types';

const DEFAULT_DAY: DaySettings = {
  dayStart: '08:00',
  dayEnd: '15:00',
  periodMin: 45,
  breaks: [
    { start: '10:15', durationMin: 15 },
    { start: '12:00', durationMin: 45 },
  ],
};
const NEW_BREAK_MIN = 15;

/** Starts from the school's current day, and from the days that have no slots if there are any. */
function selectInitialInput(state: RootState): SlotSettingsInput {
  const { weekDays } = selectSchool(state);
  const slots = selectSlots(state);
  const emptyDays = weekDays.filter(day => listDaySlots(slots, day).length === 0);
  const day = inferDaySettings(slots.filter(slot => slot.day === slots[0]?.day)) ?? DEFAULT_DAY;
  return {
    ...day,
    periodMin: String(day.periodMin),
    breaks: day.breaks.map(({ start, durationMin }) => ({
      start,
      durationMin: String(durationMin),
    })),
    days: emptyDays.length > 0 ? emptyDays : weekDays,
  };
}

interface SlotSettingsForm {
  input: SlotSettingsInput;
  isDirty: boolean;
  /** Undefined while `errors` is not empty. */
  settings: SlotSettings | undefined;
  previewSlots: GeneratedSlot[];
  /** Messages by field path, such as `breaks.0.start`. */
  errors: Record<string, string>;
  changeInput(changes: Partial<SlotSettingsInput>): void;
  addBreak(): void;
}

/** Validates the whole form on every change, because most of its rules span several fields. */
export function useSlotSettings(): SlotSettingsForm {
  const store = useAppStore();
  const [initialInput] = useState(() => selectInitialInput(store.getState()));
  const [input, setInput] = useState(initialInput);
  const { data: settings, error } = useMemo(() => slotSettingsSchema.safeParse(input), [input]);
  const previewSlots = settings ? generateDaySlots(settings) : [];

  const addBreak = (): void => {
    const start = suggestBreakStart(previewSlots) ?? input.dayStart;
    setInput({
      ...input,
      breaks: [...input.breaks, { start, durationMin: String(NEW_BREAK_MIN) }],
    });
  };

  return {
    input,
    isDirty: input !== initialInput,
    settings,
    previewSlots,
    errors: Object.fromEntries(
      error?.issues.map(issue => [issue.path.join('.'), issue.message]) ?? [],
    ),
    changeInput: changes => setInput({ ...input, ...changes }),
    addBreak,
  };
}
