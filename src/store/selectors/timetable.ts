import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { z } from 'zod';
import { describeClash } from '../../domain/timetable/clashes';
import { parseMinutes } from '../../domain/timetable/minutes';
import { filterLessons } from '../../domain/timetable/scope';
import type { EntryFields, Lesson } from '../../domain/timetable/types';
import type { ErrorResponse } from '../../services/ApiError';
import type { TimeSlot, TimetableEntry } from '../../types/records';
import type { RootState } from '../types';
import { createListSelector } from './records';
import { selectClasses, selectMembers, selectSubjects } from './school';
import { selectWorkspace } from './session';

function compareSlots(first: TimeSlot, second: TimeSlot): number {
  return first.day - second.day || parseMinutes(first.start) - parseMinutes(second.start);
}

/** In order of day and time. */
export const selectSlots = createListSelector('slots', compareSlots);

export const selectEntries = createListSelector('entries');

/** Returns a function that resolves an entry's references, or null while one is not pulled yet. */
const selectLessonResolver = createSelector(
  [selectSlots, selectClasses, selectSubjects, selectMembers],
  (slots, classes, subjects, members) => {
    const slotsById = keyBy(slots, 'id');
    const classesById = keyBy(classes, 'id');
    const subjectsById = keyBy(subjects, 'id');
    const membersById = keyBy(members, 'id');
    return (entry: Omit<EntryFields, 'room'>): Omit<Lesson, 'entry'> | null => {
      const slot = slotsById[entry.slotId];
      const className = classesById[entry.classId]?.name;
      const subject = subjectsById[entry.subjectId];
      const teacherName = membersById[entry.teacherId]?.displayName;
      return slot && className && subject && teacherName
        ? { slot, className, subjectName: subject.name, subjectColor: subject.colour, teacherName }
        : null;
    };
  },
);

/** A lesson keeps its identity while its entry does, so that one edit renders only one cell. */
const selectLessonBuilder = createSelector(selectLessonResolver, resolveLesson =>
  weakMapMemoize((entry: TimetableEntry): Lesson | null => {
    const details = resolveLesson(entry);
    return details && { ...details, entry };
  }),
);

export const selectLessonsBySlotId = createSelector(
  [selectEntries, selectLessonBuilder],
  (entries, buildLesson) =>
    groupBy(compact(entries.map(entry => buildLesson(entry))), lesson => lesson.slot.id),
);

/** Every lesson that the user may see, in order of day and time. */
export const selectLessons = createSelector(
  [selectSlots, selectLessonsBySlotId],
  (slots, lessonsBySlotId): Lesson[] => slots.flatMap(slot => lessonsBySlotId[slot.id] ?? []),
);

export const selectOwnLessons = createSelector(
  [selectLessons, (state: RootState) => selectWorkspace(state).userId],
  (lessons, teacherId) => filterLessons(lessons, { kind: 'teacher', teacherId }),
);

const clashErrorSchema = z.object({
  code: z.enum(['teacher_clash', 'class_clash']),
  conflict: z.object({
    slotId: z.string(),
    classId: z.string(),
    subjectId: z.string(),
    teacherId: z.string(),
  }),
});

/** Names the entry that the server returned with a clash. Null for any other error. */
export function selectClashMessage(state: RootState, error: ErrorResponse): string | null {
  const clashError = clashErrorSchema.safeParse(error).data;
  const lesson = clashError && selectLessonResolver(state)(clashError.conflict);
  if (!clashError || !lesson) {
    return null;
  }
  return describeClash(clashError.code === 'teacher_clash' ? 'teacher' : 'class', lesson);
}
