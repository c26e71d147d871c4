import { ZodError } from 'zod';
import type { Schemas } from './types';

type ErrorBody = Schemas['ErrorResponse'];

/** Thrown by a route to answer with the API's error shape. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: string, details: Partial<ErrorBody> = {}) {
    super(details.message ?? code);
    this.status = status;
    this.body = { code, message: this.message, ...details };
  }
}

export function buildFieldError(
  field: string,
  message: string,
  code = 'validation_failed',
): HttpError {
  return new HttpError(422, code, {
    message: `${field}: ${message}`,
    fieldErrors: { [field]: message },
  });
}

export function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof ZodError) {
    const fieldErrors = Object.fromEntries(
      error.issues.map(({ path, message }) => [path.join('.') || 'body', message]),
    );
    return new HttpError(422, 'validation_failed', { message: error.message, fieldErrors });
  }
  console.error('A route of the fake API failed:', error);
  return new HttpError(500, 'internal_error');
}
