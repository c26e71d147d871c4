import type { Lesson, TimetableScope } from './types';

export function filterLessons(lessons: readonly Lesson[], scope: TimetableScope): Lesson[] {
  switch (scope.kind) {
    case 'school':
      return [...lessons];
    case 'class':
      return lessons.filter(({ entry }) => entry.classId === scope.classId);
    case 'teacher':
      return lessons.filter(({ entry }) => entry.teacherId === scope.teacherId);
  }
}

/** Names the other party of a lesson: the class in a teacher's view, otherwise the teacher. */
export function getCounterpartName(lesson: Lesson, scope: TimetableScope): string {
  return scope.kind === 'teacher' ? lesson.className : lesson.teacherName;
}

/** The values that a new entry takes from the view in which it is added. */
export function getScopeFields(scope: TimetableScope): { classId?: string; teacherId?: string } {
  return {
    classId: scope.kind === 'class' ? scope.classId : undefined,
    teacherId: scope.kind === 'teacher' ? scope.teacherId : undefined,
  };
}
