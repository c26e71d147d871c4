import type { TimeSlot } from '../../types/records';
import { findClash } from './clashes';
import { filterLessons } from './scope';
import { listDayPeriods } from './slots';
import type { EntryFields, Lesson, TimetableScope } from './types';

interface DayCopyRequest {
  /** In time order. */
  slots: readonly TimeSlot[];
  /** All lessons of the school, because one outside `scope` can clash. */
  lessons: readonly Lesson[];
  scope: TimetableScope;
  sourceDay: number;
  targetDay: number;
}

export interface DayCopy {
  entries: EntryFields[];
  clashCount: number;
  /** Lessons of periods that `targetDay` does not have. */
  unmatchedCount: number;
}

/** Copies the nth period of `sourceDay` to the nth period of `targetDay`, replacing nothing. */
export function buildDayCopy({
  slots,
  lessons,
  scope,
  sourceDay,
  targetDay,
}: DayCopyRequest): DayCopy {
  const sourceIds = listDayPeriods(slots, sourceDay).map(slot => slot.id);
  const targetPeriods = listDayPeriods(slots, targetDay);
  const targetLessons = lessons.filter(({ slot }) => slot.day === targetDay);
  const sourceLessons = filterLessons(lessons, scope).filter(({ slot }) => slot.day === sourceDay);
  const candidates = sourceLessons.flatMap(({ entry }) => {
    const { classId, subjectId, teacherId, room } = entry;
    const target = targetPeriods[sourceIds.indexOf(entry.slotId)];
    return target ? [{ slotId: target.id, classId, subjectId, teacherId, room }] : [];
  });
  const entries = candidates.filter(candidate => !findClash(targetLessons, candidate));
  return {
    entries,
    clashCount: candidates.length - entries.length,
    unmatchedCount: sourceLessons.length - candidates.length,
  };
}
