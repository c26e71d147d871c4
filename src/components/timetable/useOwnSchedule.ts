import {
  getWeekDay,
  toCalendarDate,
  toTimeOfDay,
  type CalendarDate,
  type TimeOfDay,
} from '../../domain/calendar';
import type { Lesson } from '../../domain/timetable/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useNow } from '../../hooks/useNow';
import { selectSchool } from '../../store/selectors/session';
import { selectOwnLessons } from '../../store/selectors/timetable';

interface OwnSchedule {
  date: CalendarDate;
  time: TimeOfDay;
  /** The user's lessons on the school's week days. */
  weekLessons: Lesson[];
  todayLessons: Lesson[];
}

export function useOwnSchedule(): OwnSchedule {
  const now = useNow();
  const { weekDays } = useAppSelector(selectSchool);
  const date = toCalendarDate(now);
  const weekDay = getWeekDay(date);
  const weekLessons = useFocusedSelector(selectOwnLessons).filter(({ slot }) =>
    weekDays.includes(slot.day),
  );
  const todayLessons = weekLessons.filter(({ slot }) => slot.day === weekDay);
  return { date, time: toTimeOfDay(now), weekLessons, todayLessons };
}
