import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { TimetableEntry } from '../src/types/records';
import { registerCleanUp } from './cleanUp';
import { buildClass, buildEntry, buildMember, buildSlot, buildSubject } from './recordBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

export const CLASS_4B = buildClass({ name: '4B' });
export const CLASS_3A = buildClass({ name: '3A' });
export const MATHS = buildSubject({ name: 'Maths' });
export const DANIEL = buildMember({ displayName: 'Daniel Osei' });
export const MONDAY_FIRST = buildSlot({ day: 1, start: '08:00', end: '08:45' });
export const MONDAY_SECOND = buildSlot({ day: 1, start: '08:45', end: '09:30' });
export const TUESDAY_FIRST = buildSlot({ day: 2, start: '08:00', end: '08:45' });

/** The signed-in user, Maya Hart, teaches Maths with 4B in Monday's first period by default. */
export function buildMathsEntry(values: Partial<TimetableEntry> = {}): TimetableEntry {
  return buildEntry({
    slotId: MONDAY_FIRST.id,
    classId: CLASS_4B.id,
    subjectId: MATHS.id,
    ...values,
  });
}

/** Sets the date to Monday 11 January 2027 at `time`, and leaves the timers real. */
function setMondayTime(time: string): void {
  jest.useFakeTimers({
    now: new Date(`2027-01-11T${time}`),
    // Animations read the date, and would never end if it stood still.
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
  registerCleanUp(() => jest.useRealTimers());
}

/** Renders a two-day school on a Monday at `time`. */
export function renderTimetable({
  time = '07:00',
  records,
  ...options
}: RenderAppOptions & { time?: string } = {}): Promise<RenderedApp> {
  setMondayTime(time);
  return renderApp({
    school: { weekDays: [1, 2] },
    records: {
      classes: [CLASS_4B, CLASS_3A],
      subjects: [MATHS],
      members: [DANIEL],
      slots: [MONDAY_FIRST, MONDAY_SECOND, TUESDAY_FIRST],
      ...records,
    },
    ...options,
  });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Opens the picker of the field `label` and chooses the option whose name starts with `option`. */
export async function chooseOption(label: string, option: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await pressRadio(new RegExp(`^${option}`));
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen(),
  );
}
