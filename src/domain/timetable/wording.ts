import { formatWeekDay } from '../calendar';
import type { TimeSlot } from '../../types/records';
import type { Lesson } from './types';

/** Formats as "Maths with 4B". */
export function formatLessonTitle(lesson: Pick<Lesson, 'subjectName' | 'className'>): string {
  return `${lesson.subjectName} with ${lesson.className}`;
}

/** Formats as "Monday at 08:00". */
export function formatSlotStart({ day, start }: TimeSlot): string {
  return `${formatWeekDay(day, 'long')} at ${start}`;
}

/** Formats "Maya Hart" as "M. Hart", which fits a cell of the week grid. */
export function abbreviateName(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return otherWords.length > 0 ? `${[...firstWord][0]}. ${otherWords.join(' ')}` : name;
}

/** `lesson` is the one that occupies a teacher, a class or a period, if any does. */
export function describeAvailability(lesson: Lesson | undefined): string {
  return lesson ? `Busy: ${formatLessonTitle(lesson)}` : 'Free';
}
