import type { EntryDraft, Lesson } from './types';
import { formatLessonTitle, formatSlotStart } from './wording';

export interface Clash {
  kind: 'teacher' | 'class';
  lesson: Lesson;
}

/** An entry being edited. `id` is set if it is already stored, so that it never clashes with itself. */
type Candidate = Partial<EntryDraft> & { id?: string };

function listConcurrentLessons(lessons: readonly Lesson[], candidate: Candidate): Lesson[] {
  return lessons.filter(
    ({ entry }) => entry.slotId === candidate.slotId && entry.id !== candidate.id,
  );
}

/** Like the server, reports the teacher's clash when both the teacher and the class are busy. */
export function findClash(lessons: readonly Lesson[], candidate: Candidate): Clash | null {
  const concurrentLessons = listConcurrentLessons(lessons, candidate);
  const teacherLesson = concurrentLessons.find(
    ({ entry }) => entry.teacherId === candidate.teacherId,
  );
  if (teacherLesson) {
    return { kind: 'teacher', lesson: teacherLesson };
  }
  const classLesson = concurrentLessons.find(({ entry }) => entry.classId === candidate.classId);
  return classLesson ? { kind: 'class', lesson: classLesson } : null;
}

function normalizeRoom(room: string | null | undefined): string {
  return (room ?? '').trim().toLowerCase();
}

export function findLessonInSameRoom(
  lessons: readonly Lesson[],
  candidate: Candidate,
): Lesson | undefined {
  const room = normalizeRoom(candidate.room);
  return room
    ? listConcurrentLessons(lessons, candidate).find(
        ({ entry }) => normalizeRoom(entry.room) === room,
      )
    : undefined;
}

export function describeClash(kind: Clash['kind'], lesson: Omit<Lesson, 'entry'>): string {
  const { teacherName, subjectName, className, slot } = lesson;
  return kind === 'teacher'
    ? `${teacherName} already teaches ${formatLessonTitle(lesson)} on ${formatSlotStart(slot)}.`
    : `${className} already has ${subjectName} with ${teacherName} on ${formatSlotStart(slot)}.`;
}

/** Finds a lesson of `targetId` that is in the same slot as one of `sourceId`. */
export function findReassignmentClash(
  lessons: readonly Lesson[],
  sourceId: string,
  targetId: string,
): Lesson | undefined {
  const sourceSlotIds = new Set(
    lessons.filter(({ entry }) => entry.teacherId === sourceId).map(({ slot }) => slot.id),
  );
  return lessons.find(
    ({ entry, slot }) => entry.teacherId === targetId && sourceSlotIds.has(slot.id),
  );
}
