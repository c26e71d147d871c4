import { z } from 'zod';
import { lessonValuesSchema, planValuesSchema } from '../../../domain/plans/planForm';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { UNSAVED_PLANS_KEY } from '../../../store/selectors/unsentWork';

const unsavedPlanSchema = z.object({
  /** The route params that open this plan again. */
  target: z.object({ planId: z.string().optional(), lesson: lessonValuesSchema.optional() }),
  /** Stands in for the record while the plan is new, or after another device deleted it. */
  baseValues: planValuesSchema,
  changes: planValuesSchema.partial(),
});
const unsavedPlansSchema = z.record(z.string(), unsavedPlanSchema);

type UnsavedPlans = z.infer<typeof unsavedPlansSchema>;

/** The edits that are not saved yet. They are stored as they are typed, so they outlive the app. */
export function useUnsavedPlans(): [UnsavedPlans, (unsavedPlans: UnsavedPlans) => void] {
  const [unsavedPlans = {}, setUnsavedPlans] = useLocalValue(UNSAVED_PLANS_KEY, unsavedPlansSchema);
  return [unsavedPlans, setUnsavedPlans];
}
