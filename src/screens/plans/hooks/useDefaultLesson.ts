import { useState } from 'react';
import { toCalendarDate } from '../../../domain/calendar';
import {
  DEFAULT_DURATION_MIN,
  findNextSchoolDate,
  type LessonValues,
} from '../../../domain/plans/planForm';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectClasses } from '../../../store/selectors/school';
import { selectCurrentMember, selectSchool } from '../../../store/selectors/session';

/** What a new plan starts with: the next school day, and the user's class if they have just one. */
export function useDefaultLesson(): LessonValues {
  const { weekDays } = useAppSelector(selectSchool);
  const member = useAppSelector(selectCurrentMember);
  const classes = useAppSelector(selectClasses);
  const [lesson] = useState(() => {
    const [ownClass, otherClass] = classes.filter(({ teacherIds }) =>
      teacherIds.includes(member.id),
    );
    return {
      classId: ownClass && !otherClass ? ownClass.id : null,
      subjectId: null,
      slotId: null,
      date: findNextSchoolDate(toCalendarDate(new Date()), weekDays),
      durationMin: DEFAULT_DURATION_MIN,
    };
  });
  return lesson;
}
