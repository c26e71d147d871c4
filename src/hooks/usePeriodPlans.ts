import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Period } from '../domain/plans/periodPlan';
import { getDurationMin } from '../domain/timetable/slots';
import { selectPeriodPlanFinder } from '../store/selectors/plans';
import type { LessonPlan } from '../types/records';
import { useFocusedSelector } from './useFocusedSelector';

interface PeriodPlans {
  /** Finds the plan that the period's teacher wrote for it. */
  findPlan(period: Period): LessonPlan | undefined;
  /** Opens the period's plan, or starts one that belongs to the current user. */
  openPlan(period: Period): void;
}

export function usePeriodPlans(): PeriodPlans {
  const navigation = useNavigation();
  const findPlan = useFocusedSelector(selectPeriodPlanFinder);

  return useMemo(() => {
    const openPlan = (period: Period): void => {
      const { date, slot, entry } = period;
      const plan = findPlan(period);
      const { classId, subjectId } = entry;
      const lesson = {
        classId,
        subjectId,
        date,
        slotId: slot.id,
        durationMin: getDurationMin(slot),
      };
      navigation.navigate('PlanEditor', plan ? { planId: plan.id } : { lesson });
    };
    return { findPlan, openPlan };
  }, [findPlan, navigation]);
}
