import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, hasErrorCode } from '../services/ApiError';
import { describeError } from '../services/errorMessages';

const INVALID_FIELD_MESSAGE = "We can't accept this. Check it for typos.";

interface RequestSubmit {
  onSubmit(): void;
  isSubmitting: boolean;
  error: string | undefined;
}

/**
 * Submits a form with a request. A refusal shows under the one of `fields` that the server names,
 * and otherwise as `error`.
 */
export function useRequestSubmit<Values extends FieldValues>(
  { handleSubmit, setError, formState }: UseFormReturn<Values, unknown, Values>,
  fields: readonly Path<Values>[],
  sendRequest: (values: Values) => Promise<void>,
): RequestSubmit {
  const { isSubmitting, errors } = formState;

  const showError = (error: unknown): void => {
    const fieldErrors = error instanceof ApiError ? error.response.fieldErrors : null;
    const field = fields.find(name => fieldErrors?.[name]);
    const isFieldInvalid = field && hasErrorCode(error, 'validation_failed');
    setError(field ?? 'root', {
      message: isFieldInvalid ? INVALID_FIELD_MESSAGE : describeError(error),
    });
  };
  const submit = handleSubmit(values => sendRequest(values).catch(showError));

  return {
    // The keyboard's return key stays active while the button is disabled.
    onSubmit: () => isSubmitting || submit(),
    isSubmitting,
    error: errors.root?.message,
  };
}
