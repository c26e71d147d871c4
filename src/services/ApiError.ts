import type { ApiSchemas } from '../types/records';

export type ErrorResponse = ApiSchemas['ErrorResponse'];

/** The code of a request that got no answer from our server. */
export const NETWORK_ERROR_CODE = 'network_error';

const RETRYABLE_STATUSES = [408, 429];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when the server did not answer. */
  readonly status: number | null;
  readonly response: ErrorResponse;

  constructor(status: number | null, response: ErrorResponse) {
    super(response.message);
    this.status = status;
    this.response = response;
  }

  get code(): string {
    return this.response.code;
  }

  /** Whether sending the same request later can succeed. */
  get isRetryable(): boolean {
    return this.status === null || this.status >= 500 || RETRYABLE_STATUSES.includes(this.status);
  }

  /** Whether the session or the membership has ended. */
  get isAccessLost(): boolean {
    return ['session_expired', 'account_deleted', 'not_a_member'].includes(this.code);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
