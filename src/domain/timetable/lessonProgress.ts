import { containsTime, getDurationMin } from './slots';
import type { Lesson } from './types';

export type LessonProgress =
  | { status: 'current'; lesson: Lesson; remainingMin: number; elapsedFraction: number }
  | { status: 'next'; lesson: Lesson; startsInMin: number };

/** Finds the lesson in progress at `time`, or else the next one, among one day's sorted lessons. */
export function findLessonProgress(
  lessons: readonly Lesson[],
  time: string,
): LessonProgress | null {
  const lesson = lessons.find(({ slot }) => time < slot.end);
  if (!lesson) {
    return null;
  }
  if (!containsTime(lesson.slot, time)) {
    const startsInMin = getDurationMin({ start: time, end: lesson.slot.start });
    return { status: 'next', lesson, startsInMin };
  }
  const remainingMin = getDurationMin({ start: time, end: lesson.slot.end });
  const elapsedFraction = 1 - remainingMin / getDurationMin(lesson.slot);
  return { status: 'current', lesson, remainingMin, elapsedFraction };
}
