/** Decides which actions can resolve a failed change, given the records as they are now. */

import { MAX_BOOK_COPIES } from '../../constants/limits';
import { findClash } from '../../domain/timetable/clashes';
import { isMutationOf, type FailedMutation } from '../../store/outbox/mutation';
import { selectBookByIsbn } from '../../store/selectors/books';
import { selectRecord } from '../../store/selectors/records';
import { selectIsAdmin } from '../../store/selectors/session';
import { selectLessons } from '../../store/selectors/timetable';
import type { RootState } from '../../store/types';
import type { Book } from '../../types/records';
import { selectCurrentRecord } from './describeChange';
import { FIELD_FORMATS, listFieldValues } from './fieldFormats';

/** The server gives the same answer however often the change is sent. */
const PERMANENT_ERROR_CODES = new Set([
  'copies_out_of_range',
  'in_use',
  'invalid_state_change',
  'last_admin',
  'not_found',
  'record_deleted',
  'slot_is_break',
  'slot_overlap',
  'too_large',
  'too_many_slots',
  'validation_failed',
]);

/** Returns the book that holds the ISBN for which `failure` was rejected. */
export function selectBookWithSameIsbn(
  state: RootState,
  failure: FailedMutation,
): Book | undefined {
  return isMutationOf(failure, 'books') &&
    failure.error.code === 'duplicate_isbn' &&
    failure.record.isbn
    ? selectBookByIsbn(state, failure.record.isbn)
    : undefined;
}

/** Returns the number of copies that a rejected new book can add to `existingBook`, or 0. */
export function countAddableCopies(failure: FailedMutation, existingBook: Book): number {
  const isNewBook = failure.operation.kind === 'create' && isMutationOf(failure, 'books');
  const copies = isNewBook ? failure.record.copies : 0;
  return existingBook.copies + copies <= MAX_BOOK_COPIES ? copies : 0;
}

function hasMissingReference(state: RootState, { error, record }: FailedMutation): boolean {
  return Object.keys(error.fieldErrors ?? {}).some(field => {
    const resource = FIELD_FORMATS[field]?.reference;
    return (
      resource && listFieldValues(record, field).some(id => !selectRecord(state, resource, id))
    );
  });
}

export function selectCanRetry(state: RootState, failure: FailedMutation): boolean {
  if (failure.operation.kind !== 'create' && !selectCurrentRecord(state, failure)) {
    return false;
  }
  switch (failure.error.code) {
    case 'duplicate_isbn':
      return !selectBookWithSameIsbn(state, failure);
    case 'teacher_clash':
    case 'class_clash':
      return isMutationOf(failure, 'entries') && !findClash(selectLessons(state), failure.record);
    case 'invalid_reference':
      return !hasMissingReference(state, failure);
    case 'forbidden':
      // No role may edit another member's plan.
      return selectIsAdmin(state) && failure.resource !== 'plans';
    default:
      return !PERMANENT_ERROR_CODES.has(failure.error.code);
  }
}
