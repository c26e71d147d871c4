import uniqBy from 'lodash/uniqBy';
import type { ErrorResponse } from '../../services/ApiError';
import { resolveDuplicateBook } from './duplicateBooks';
import { isMutationOf, type FailedMutation, type Mutation } from './mutation';
import type { OutboxState } from './outboxSlice';

export type MutationOutcome =
  | { mutationId: string; revision: number; supersededFields: string[]; error?: never }
  | { mutationId: string; error: ErrorResponse };

function findFailure(mutation: Mutation, outcome: MutationOutcome): FailedMutation | null {
  const { operation, resource } = mutation;
  if (resource === 'events') {
    return null;
  }
  if (outcome.error) {
    const isAlreadyGone = operation.kind === 'delete' && outcome.error.code === 'not_found';
    return isAlreadyGone ? null : { ...mutation, error: outcome.error };
  }
  // A creation is superseded only when it is repeated after someone edited the record.
  if (operation.kind !== 'update') {
    return null;
  }
  const changedFields = operation.changedFields.filter(field =>
    outcome.supersededFields.includes(field),
  );
  if (changedFields.length === 0) {
    return null;
  }
  const error = { code: 'superseded', message: `A later edit changed ${changedFields.join(', ')}` };
  return { ...mutation, operation: { kind: 'update', changedFields }, error };
}

function addFailure(state: OutboxState, failure: FailedMutation): OutboxState {
  const { error, ...mutation } = failure;
  const existingId = error.conflict?.id;
  const isDuplicate = mutation.operation.kind === 'create' && error.code === 'duplicate_isbn';
  if (isDuplicate && isMutationOf(mutation, 'books') && typeof existingId === 'string') {
    return resolveDuplicateBook(state, mutation, error, existingId);
  }
  // A mutation that is sent again after the cursor expired can fail a second time.
  return { ...state, failures: uniqBy([...state.failures, failure], 'id') };
}

/** Applies the server's answers: acknowledges, or moves to the failures, each sent mutation. */
export function settleMutations(state: OutboxState, outcomes: MutationOutcome[]): OutboxState {
  const outcomesById = new Map(outcomes.map(outcome => [outcome.mutationId, outcome]));
  const mutations: Mutation[] = [];
  const newFailures: FailedMutation[] = [];

  for (const mutation of state.mutations) {
    const outcome = outcomesById.get(mutation.id);
    if (!outcome) {
      mutations.push(mutation);
      continue;
    }
    if (!outcome.error && mutation.resource !== 'events') {
      mutations.push({ ...mutation, acknowledgedRevision: outcome.revision });
    }
    const failure = findFailure(mutation, outcome);
    if (failure) {
      newFailures.push(failure);
    }
  }
  return newFailures.reduce(addFailure, { ...state, mutations });
}
