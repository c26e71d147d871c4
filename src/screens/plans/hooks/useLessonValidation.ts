import { useState } from 'react';
import type { ZodType } from 'zod';
import type { LessonValues } from '../../../domain/plans/planForm';
import { useRecord } from '../../../hooks/useRecord';
import { useToast } from '../../../hooks/useToast';

export type FieldErrors = Partial<Record<string, string>>;

interface LessonValidation<Output> {
  /** Empty until the first call of `validateValues`. */
  errors: FieldErrors;
  validateValues(): Output | undefined;
}

/** A class or subject that was deleted after it was chosen counts as not chosen. */
export function useLessonValidation<Output>(
  schema: ZodType<Output>,
  values: LessonValues,
): LessonValidation<Output> {
  const toast = useToast();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const classId = useRecord('classes', values.classId)?.id ?? null;
  const subjectId = useRecord('subjects', values.subjectId)?.id ?? null;
  const result = schema.safeParse({ ...values, classId, subjectId });
  const issues = isSubmitted ? (result.error?.issues ?? []) : [];

  return {
    errors: Object.fromEntries(issues.map(issue => [issue.path[0], issue.message])),
    validateValues() {
      setIsSubmitted(true);
      if (!result.success) {
        // The field with the error may be scrolled out of view.
        toast.showError('Check the fields marked in red.');
      }
      return result.data;
    },
  };
}
