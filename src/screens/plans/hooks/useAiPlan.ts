import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { aiPlanFormSchema, type LessonValues, moveLesson } from '../../../domain/plans/planForm';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecord } from '../../../hooks/useRecord';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { hasErrorCode } from '../../../services/ApiError';
import { describeError } from '../../../services/errorMessages';
import type { PlanQuota } from '../../../services/planRequests';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { RootStackParamList } from '../../../types/navigation';
import { describeAiUnavailability } from '../aiAvailability';
import { useDefaultLesson } from './useDefaultLesson';
import { type FieldErrors, useLessonValidation } from './useLessonValidation';
import { type GenerationStep, usePlanGeneration } from './usePlanGeneration';
import { usePlanQuota } from './usePlanQuota';

interface AiPlanValues extends LessonValues {
  topic: string;
  notes: string;
}

interface AiPlan {
  values: AiPlanValues;
  errors: FieldErrors;
  rejectionCount: number;
  quota: PlanQuota | null;
  /** Why no plan can be generated now. */
  unavailabilityMessage: string | null;
  failureMessage: string | null;
  step: GenerationStep | null;
  changeValues(changes: Partial<AiPlanValues>): void;
  generatePlan(): void;
  cancelGeneration(): void;
}

export function useAiPlan(params: RootStackParamList['AiPlan']): AiPlan {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const defaultLesson = useDefaultLesson();
  const [values, setValues] = useState<AiPlanValues>({
    ...(params?.lesson ?? defaultLesson),
    topic: params?.topic ?? '',
    notes: '',
  });
  const { errors, rejectionCount, validateValues } = useLessonValidation(aiPlanFormSchema, values);
  const { state, startGeneration, cancelGeneration } = usePlanGeneration();
  const error = state.status === 'failed' ? state.error : null;
  const quota = usePlanQuota(error);
  const step = state.status === 'idle' || state.status === 'failed' ? null : state.status;
  const allowLeaving = useUnsavedChangesGuard(!step && values.topic + values.notes !== '');

  // After a lost answer, the draft can still arrive by sync.
  const awaitedId =
    state.status === 'opening' || state.status === 'failed' ? state.request.id : null;
  const planId = useRecord('plans', awaitedId)?.id;
  useEffect(() => {
    if (planId) {
      allowLeaving();
      navigation.dispatch(StackActions.replace('PlanEditor', { planId }));
    }
  }, [allowLeaving, navigation, planId]);

  const unavailabilityMessage = describeAiUnavailability(quota, isOnline);
  const isResetQuotaError = hasErrorCode(error, 'quota_exceeded') && Boolean(quota?.remaining);
  const hasFailure = error !== null && !unavailabilityMessage && !isResetQuotaError;
  return {
    values,
    errors,
    rejectionCount,
    quota,
    unavailabilityMessage,
    failureMessage: hasFailure ? describeError(error) : null,
    step,
    changeValues: changes => setValues(current => moveLesson(current, changes)),
    generatePlan() {
      const validValues = validateValues();
      if (validValues) {
        void startGeneration(validValues);
      }
    },
    cancelGeneration,
  };
}
