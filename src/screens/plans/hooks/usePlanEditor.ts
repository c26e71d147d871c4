import { StackActions, useNavigation } from '@react-navigation/native';
import { lessonValuesSchema, planFormSchema } from '../../../domain/plans/planForm';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { PlanTarget } from '../../../types/navigation';
import type { LessonPlan } from '../../../types/records';
import { type FieldErrors, useLessonValidation } from './useLessonValidation';
import { type PlanValuesState, usePlanValues } from './usePlanValues';

const SAVE_MESSAGES = { draft: 'Draft saved', ready: 'Plan saved', taught: 'Plan saved as taught' };

export interface PlanEditor extends PlanValuesState {
  errors: FieldErrors;
  rejectionCount: number;
  savePlan(state: LessonPlan['state']): void;
  /** Drops the unsaved changes without asking, and goes back. */
  closeEditor(): void;
  /** Carries the lesson and the title over to AI Plan. */
  switchToAiPlan(): void;
}

export function usePlanEditor(target: PlanTarget): PlanEditor {
  const navigation = useNavigation();
  const toast = useToast();
  const { createRecord, updateRecord, recordUsageEvent } = useRecordActions();
  const valuesState = usePlanValues(target);
  const { plan, values, hasChanges, discardChanges } = valuesState;
  const { errors, rejectionCount, validateValues } = useLessonValidation(planFormSchema, values);
  const allowLeaving = useUnsavedChangesGuard(hasChanges, discardChanges);

  const closeEditor = (): void => {
    allowLeaving();
    navigation.goBack();
  };

  const switchToAiPlan = (): void => {
    allowLeaving();
    const lesson = lessonValuesSchema.parse(values);
    navigation.dispatch(StackActions.replace('AiPlan', { lesson, topic: values.title }));
  };

  const savePlan = (state: LessonPlan['state']): void => {
    const validValues = validateValues();
    if (!validValues) {
      return;
    }
    const savedValues = { ...validValues, state, aiNotice: null };
    if (plan) {
      // `updateRecord` sends only the fields that differ from the current record.
      updateRecord('plans', plan, savedValues);
    } else {
      createRecord('plans', savedValues);
      recordUsageEvent('plan_create');
    }
    toast.showSuccess(SAVE_MESSAGES[state]);
    closeEditor();
  };

  return { ...valuesState, errors, rejectionCount, savePlan, closeEditor, switchToAiPlan };
}
