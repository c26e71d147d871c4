import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '../../domain/calendar';
import { filterLessons, getScopeFields } from '../../domain/timetable/scope';
import type { Lesson, TimetableScope } from '../../domain/timetable/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { usePeriodPlans } from '../../hooks/usePeriodPlans';
import { selectCurrentMember } from '../../store/selectors/session';
import { selectLessonsBySlotId } from '../../store/selectors/timetable';
import type { LessonPlan, TimeSlot } from '../../types/records';
import type { TimetableView } from './useTimetableView';

export interface PeriodProps {
  slot: TimeSlot;
  scope: TimetableScope;
  lesson: Lesson | undefined;
  /** Only the user's own lessons show their plan. */
  plan: LessonPlan | undefined;
  isCurrent: boolean;
  /** Undefined for a free period that the user cannot fill. */
  onPress: (() => void) | undefined;
}

type GetPeriodProps = (scope: TimetableScope, date: CalendarDate, slot: TimeSlot) => PeriodProps;

/** Pressing a period edits it for an administrator, and opens its plan for anyone else. */
export function usePeriodProps(view: TimetableView): GetPeriodProps {
  const navigation = useNavigation();
  const userId = useAppSelector(selectCurrentMember).id;
  const lessonsBySlotId = useFocusedSelector(selectLessonsBySlotId);
  const { findPlan, openPlan } = usePeriodPlans();

  return (scope, date, slot) => {
    const [lesson] = filterLessons(lessonsBySlotId[slot.id] ?? [], scope);
    const ownPeriod = lesson?.entry.teacherId === userId ? { ...lesson, date } : undefined;
    const editEntry = (): void =>
      navigation.navigate('EntryEditor', {
        ...getScopeFields(scope),
        slotId: slot.id,
        entryId: lesson?.entry.id,
        date,
      });
    return {
      slot,
      scope,
      lesson,
      plan: ownPeriod && findPlan(ownPeriod),
      isCurrent: slot === view.currentSlot,
      onPress: view.isAdmin ? editEntry : ownPeriod && (() => openPlan(ownPeriod)),
    };
  };
}
