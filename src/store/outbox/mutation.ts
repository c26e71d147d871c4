import type { ErrorResponse } from '../../services/ApiError';
import type { RecordTypes, ResourceName } from '../../types/records';

export type Operation =
  | { kind: 'create' }
  | { kind: 'update'; changedFields: string[] }
  | { kind: 'delete' }
  | { kind: 'adjustCopies'; delta: number };

export interface Change<R extends ResourceName = ResourceName> {
  resource: R;
  /** The whole record as the user left it. */
  record: RecordTypes[R];
  operation: Operation;
}

/** A change in the outbox. This shape is persisted: altering it needs a storage migration. */
export interface Mutation<R extends ResourceName = ResourceName> extends Change<R> {
  id: string;
  sequence: number;
  /** Device time in epoch milliseconds. */
  editedAt: number;
  /** The `updatedAt` of the server's version that the user was looking at. */
  baseUpdatedAt?: string;
  /** `editedAt` in the server's time. Fixed when first sent, so that a retry is identical. */
  sentAt?: number;
  /** The mutation stays in the outbox until a pull reaches this revision. */
  acknowledgedRevision?: number;
}

/** A mutation that the server rejected or superseded, kept until the user decides. */
export interface FailedMutation<R extends ResourceName = ResourceName> extends Mutation<R> {
  error: ErrorResponse;
}

export function isMutationOf<M extends Mutation, R extends ResourceName>(
  mutation: M,
  resource: R,
): mutation is M & Mutation<R> {
  return mutation.resource === resource;
}

export function isPending(mutation: Mutation): boolean {
  return mutation.acknowledgedRevision === undefined;
}
