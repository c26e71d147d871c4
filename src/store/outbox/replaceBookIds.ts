import isEmpty from 'lodash/isEmpty';
import uniq from 'lodash/uniq';
import { isMutationOf, type Mutation } from './mutation';
import type { OutboxState } from './outboxSlice';

type IdMap = Readonly<Record<string, string>>;

function replaceInMutation(mutation: Mutation, existingIds: IdMap): Mutation {
  const { record } = mutation;
  const replaceId = (id: string): string => existingIds[id] ?? id;
  if (isMutationOf(mutation, 'books') && record.id in existingIds) {
    return { ...mutation, record: { ...record, id: replaceId(record.id) } };
  }
  if ('targetId' in record && record.targetId && record.targetId in existingIds) {
    return { ...mutation, record: { ...record, targetId: replaceId(record.targetId) } };
  }
  if ('bookIds' in record && record.bookIds.some(id => id in existingIds)) {
    return { ...mutation, record: { ...record, bookIds: uniq(record.bookIds.map(replaceId)) } };
  }
  return mutation;
}

/** Points the outbox at the books that the server already had, by the ids of their duplicates. */
export function replaceBookIds(state: OutboxState, existingIds: IdMap): OutboxState {
  if (isEmpty(existingIds)) {
    return state;
  }
  // The user took these duplicates back. Passing that on would delete the existing books.
  const withdrawnIds = new Set(
    state.mutations
      .filter(({ operation, record }) => operation.kind === 'delete' && record.id in existingIds)
      .map(({ record }) => record.id),
  );
  return {
    ...state,
    mutations: state.mutations
      .filter(({ record }) => !withdrawnIds.has(record.id))
      .map(mutation => replaceInMutation(mutation, existingIds)),
    failures: state.failures.filter(({ record }) => !withdrawnIds.has(record.id)),
    replacedBookIds: { ...state.replacedBookIds, ...existingIds },
  };
}
