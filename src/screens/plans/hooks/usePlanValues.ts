import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import { useState } from 'react';
import {
  buildBlankPlanValues,
  moveLesson,
  type PlanValues,
  planValuesSchema,
} from '../../../domain/plans/planForm';
import { useRecord } from '../../../hooks/useRecord';
import type { PlanTarget } from '../../../types/navigation';
import type { LessonPlan } from '../../../types/records';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import { useDefaultLesson } from './useDefaultLesson';
import { useUnsavedPlans } from './useUnsavedPlans';

export interface PlanValuesState {
  /** Undefined while the plan is new, and after it was deleted. */
  plan: LessonPlan | undefined;
  values: PlanValues;
  hasChanges: boolean;
  changeValues(changes: Partial<PlanValues>): void;
  discardChanges(): void;
}

function buildTargetKey({ planId, lesson }: PlanTarget): string {
  return planId ?? (lesson ? `${lesson.date} ${lesson.slotId}` : 'new');
}

/**
 * Lays the user's changes over the record. A sync therefore updates the untouched fields and
 * never replaces an edited one.
 */
export function usePlanValues(target: PlanTarget): PlanValuesState {
  const plan = useRecord('plans', target.planId);
  // Another device can delete the plan between opening it and the first keystroke.
  const [initialPlan] = useState(plan);
  const defaultLesson = useDefaultLesson();
  const [unsavedPlans, setUnsavedPlans] = useUnsavedPlans();
  const key = buildTargetKey(target);
  const unsavedPlan = unsavedPlans[key];
  const baseValues = planValuesSchema.parse(
    plan ??
      unsavedPlan?.baseValues ??
      initialPlan ??
      buildBlankPlanValues(target.lesson ?? defaultLesson),
  );
  const values = { ...baseValues, ...unsavedPlan?.changes };

  const discardChanges = (): void => setUnsavedPlans(omit(unsavedPlans, key));

  const changeValues = (newValues: Partial<PlanValues>): void => {
    const changes = pickChangedValues(baseValues, moveLesson(values, newValues));
    if (isEmpty(changes)) {
      discardChanges();
    } else {
      setUnsavedPlans({ ...unsavedPlans, [key]: { target, baseValues, changes } });
    }
  };

  return { plan, values, hasChanges: unsavedPlan !== undefined, changeValues, discardChanges };
}
