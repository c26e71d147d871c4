import { formatWeekDay } from '../calendar';
import type { EntryFields, Lesson } from './types';

export interface Clash {
  kind: 'teacher' | 'class';
  lesson: Lesson;
}

/** An entry being edited. `id` is set if it is already stored, so that it never clashes with itself. */
type Candidate = Partial<EntryFields> & { id?: string };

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

export function describeClash({ kind, lesson }: Clash): string {
  const { teacherName, subjectName, className, slot } = lesson;
  const time = `on ${formatWeekDay(slot.day, 'long')} at ${slot.start}`;
  return kind === 'teacher'
    ? `${teacherName} already teaches ${subjectName} with ${className} ${time}.`
    : `${className} already has ${subjectName} with ${teacherName} ${time}.`;
}
