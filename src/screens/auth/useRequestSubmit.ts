import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../services/ApiError';
import { describeError } from '../../services/errorMessages';

interface RequestSubmit {
  onSubmit(): void;
  isSubmitting: boolean;
  error: string | undefined;
}

/**
 * Submits a form with a request. A refusal shows under the field that `fieldsByErrorCode` names
 * for its code, and otherwise as `error`.
 */
export function useRequestSubmit<Values extends FieldValues>(
  { handleSubmit, setError, formState }: UseFormReturn<Values, unknown, Values>,
  sendRequest: (values: Values) => Promise<void>,
  fieldsByErrorCode: Partial<Record<string, Path<Values>>> = {},
): RequestSubmit {
  const { isSubmitting, errors } = formState;
  const submit = handleSubmit(async values => {
    try {
      await sendRequest(values);
    } catch (error) {
      const field = error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
      setError(field ?? 'root', { message: describeError(error) });
    }
  });

  return {
    // The keyboard's return key stays active while the button is disabled.
    onSubmit: () => isSubmitting || submit(),
    isSubmitting,
    error: errors.root?.message,
  };
}
