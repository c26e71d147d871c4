import { useState } from 'react';
import {
  addCalendarDays,
  getWeekDay,
  listSchoolDates,
  toCalendarDate,
  toTimeOfDay,
  type CalendarDate,
} from '../../domain/calendar';
import { findDateOnWeekDays } from '../../domain/timetable/schoolDays';
import { containsTime, listDaySlots } from '../../domain/timetable/slots';
import type { TimetableScope } from '../../domain/timetable/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { selectRecord } from '../../store/selectors/records';
import { selectCurrentMember, selectSchool } from '../../store/selectors/session';
import { selectSlots } from '../../store/selectors/timetable';
import type { RootState } from '../../store/types';
import type { TimeSlot } from '../../types/records';

export type ViewMode = 'week' | 'day';

export interface TimetableView {
  isAdmin: boolean;
  mode: ViewMode;
  scope: TimetableScope;
  scopeName: string;
  weekDays: number[];
  /** The slots of `weekDays`, in order of day and time. */
  slots: TimeSlot[];
  today: CalendarDate;
  /** The selected school day. */
  date: CalendarDate;
  /** The school days of the week of `date`. */
  dates: CalendarDate[];
  isInitialWeek: boolean;
  /** The slot in progress, if `dates` includes today. */
  currentSlot: TimeSlot | undefined;
  setMode(mode: ViewMode): void;
  setScope(scope: TimetableScope): void;
  showDay(date: CalendarDate): void;
  moveWeek(weekCount: number): void;
  resetDate(): void;
}

const SCHOOL_SCOPE: TimetableScope = { kind: 'school' };

/** Undefined for the whole school, and for a class or teacher that no longer exists. */
function selectScopeName(state: RootState, scope: TimetableScope): string | undefined {
  switch (scope.kind) {
    case 'school':
      return undefined;
    case 'class':
      return selectRecord(state, 'classes', scope.classId)?.name;
    case 'teacher':
      return selectRecord(state, 'members', scope.teacherId)?.displayName;
  }
}

/** Which lessons the timetable shows, and for which dates. It opens on the next school day. */
export function useTimetableView(): TimetableView {
  const now = useNow();
  const member = useAppSelector(selectCurrentMember);
  const { weekDays } = useAppSelector(selectSchool);
  const slots = useAppSelector(selectSlots).filter(slot => weekDays.includes(slot.day));
  const [mode, setMode] = useState<ViewMode>('week');
  const [chosenScope, setScope] = useState(SCHOOL_SCOPE);
  const [chosenDate, setDate] = useState<CalendarDate>();

  const isAdmin = member.role === 'admin';
  const scope: TimetableScope = isAdmin ? chosenScope : { kind: 'teacher', teacherId: member.id };
  const scopeName = useAppSelector(state => selectScopeName(state, scope));
  const today = toCalendarDate(now);
  const date = findDateOnWeekDays(chosenDate ?? today, weekDays);
  const dates = listSchoolDates(date, weekDays);
  const todaySlots = dates.includes(today) ? listDaySlots(slots, getWeekDay(today)) : [];

  return {
    isAdmin,
    mode,
    scope: scopeName ? scope : SCHOOL_SCOPE,
    scopeName: scopeName ?? 'Whole school',
    weekDays,
    slots,
    today,
    date,
    dates,
    isInitialWeek: dates.includes(findDateOnWeekDays(today, weekDays)),
    currentSlot: todaySlots.find(slot => containsTime(slot, toTimeOfDay(now))),
    setMode,
    setScope,
    showDay: newDate => {
      setDate(newDate);
      setMode('day');
    },
    moveWeek: weekCount => setDate(addCalendarDays(date, weekCount * 7)),
    resetDate: () => setDate(undefined),
  };
}
