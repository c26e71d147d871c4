/** Handles a book that was added on this device while the server already had its ISBN. */

import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import type { ErrorResponse } from '../../services/ApiError';
import type { Book } from '../../types/records';
import { applyMutation } from '../records/overlay';
import { isMutationOf, type Mutation } from './mutation';
import type { OutboxState } from './outboxSlice';

/** Points a tag or a plan at the existing books, given by the ids of their duplicates. */
export function replaceBookReferences<M extends Mutation>(
  mutation: M,
  existingIds: Readonly<Record<string, string>>,
): M {
  const { record } = mutation;
  const replaceId = (id: string): string => existingIds[id] ?? id;
  if ('targetId' in record && record.targetId && record.targetId in existingIds) {
    return { ...mutation, record: { ...record, targetId: replaceId(record.targetId) } };
  }
  if ('bookIds' in record && record.bookIds.some(id => id in existingIds)) {
    return { ...mutation, record: { ...record, bookIds: uniq(record.bookIds.map(replaceId)) } };
  }
  return mutation;
}

/** The duplicate's count, ISBN and deletion say nothing about the existing book, so they stay out. */
function redirectEdit(mutation: Mutation, existingId: string): Mutation[] {
  const { operation, record } = mutation;
  const changedFields =
    operation.kind === 'update' ? without(operation.changedFields, 'copies', 'isbn') : [];
  if (changedFields.length === 0) {
    return [];
  }
  const redirected = { ...mutation, record: { ...record, id: existingId } };
  return [{ ...redirected, operation: { kind: 'update', changedFields } }];
}

/** `creation` was refused with `error` and has already left `state.mutations`. */
export function resolveDuplicateBook(
  state: OutboxState,
  creation: Mutation<'books'>,
  error: ErrorResponse,
  existingId: string,
): OutboxState {
  const { id, isbn } = creation.record;
  const editedBook = state.mutations
    .filter(mutation => isMutationOf(mutation, 'books'))
    .filter(({ record }) => record.id === id)
    .reduce<Book | undefined>(applyMutation, creation.record);

  // The user has corrected a mistyped ISBN since, so this is another book after all.
  if (editedBook && editedBook.isbn !== isbn) {
    const corrected = { ...creation, record: { ...creation.record, isbn: editedBook.isbn } };
    return { ...state, mutations: sortBy([corrected, ...state.mutations], 'sequence') };
  }

  const replacedBookIds = { ...state.replacedBookIds, [id]: existingId };
  const mutations = state.mutations.flatMap(mutation => {
    if (mutation.record.id !== id) {
      return replaceBookReferences(mutation, replacedBookIds);
    }
    return editedBook ? redirectEdit(mutation, existingId) : [];
  });
  const failures = state.failures.map(failure => replaceBookReferences(failure, replacedBookIds));
  if (editedBook) {
    failures.push({ ...creation, record: editedBook, error });
  }
  return { ...state, mutations, failures, replacedBookIds };
}
