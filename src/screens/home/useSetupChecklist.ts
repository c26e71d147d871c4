import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useToast } from '../../hooks/useToast';
import { selectCurrentMember } from '../../store/selectors/session';
import { selectSetupProgress } from '../../store/selectors/setupProgress';
import { SETUP_STEPS, type SetupStep } from './setupSteps';

const dismissalSchema = z.boolean();

export interface SetupChecklist {
  steps: (SetupStep & { isDone: boolean })[];
  /** There is no lesson to show yet, so the checklist leads the screen. */
  isNewSchool: boolean;
  dismiss(): void;
}

/** Returns null once every step is done, or the member has dismissed the checklist. */
export function useSetupChecklist(): SetupChecklist | null {
  const toast = useToast();
  const { role } = useAppSelector(selectCurrentMember);
  const progress = useAppSelector(selectSetupProgress, shallowEqual);
  const [isDismissed, setIsDismissed] = useLocalValue('isSetupChecklistDismissed', dismissalSchema);

  const steps = SETUP_STEPS[role].map(step => ({ ...step, isDone: progress[step.progressKey] }));
  if (isDismissed || steps.every(step => step.isDone)) {
    return null;
  }

  const dismiss = (): void => {
    setIsDismissed(true);
    toast.showSuccess('Next steps hidden', { label: 'Undo', onPress: () => setIsDismissed(false) });
  };
  return { steps, isNewSchool: !progress.hasLessons, dismiss };
}
