import { useState } from 'react';
import type { ZodType } from 'zod';
import type { LessonValues } from '../../../domain/plans/planForm';
import { useRecord } from '../../../hooks/useRecord';
import { usePlatform } from '../../../hooks/useServices';

export type FieldErrors = Partial<Record<string, string>>;

interface LessonValidation<Output> {
  /** Empty until `validateValues` has rejected the values. */
  errors: FieldErrors;
  /** As the `key` of the form's scroll view, it scrolls back to the errors at the top. */
  rejectionCount: number;
  validateValues(): Output | undefined;
}

/** A class or subject that was deleted after it was chosen counts as not chosen. */
export function useLessonValidation<Output>(
  schema: ZodType<Output>,
  values: LessonValues,
): LessonValidation<Output> {
  const { haptics } = usePlatform();
  const [rejectionCount, setRejectionCount] = useState(0);
  const classId = useRecord('classes', values.classId)?.id ?? null;
  const subjectId = useRecord('subjects', values.subjectId)?.id ?? null;
  const result = schema.safeParse({ ...values, classId, subjectId });
  const issues = rejectionCount > 0 ? (result.error?.issues ?? []) : [];

  return {
    errors: Object.fromEntries(issues.map(issue => [issue.path[0], issue.message])),
    rejectionCount,
    validateValues() {
      if (!result.success) {
        haptics.trigger('error');
        setRejectionCount(rejectionCount + 1);
      }
      return result.data;
    },
  };
}
