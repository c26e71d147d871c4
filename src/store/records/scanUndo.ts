import { retryFailures } from '../outbox/failureActions';
import { isMutationOf } from '../outbox/mutation';
import { failuresDiscarded } from '../outbox/outboxSlice';
import { selectRecord } from '../selectors/records';
import { selectFailures, selectIsOnline } from '../selectors/sync';
import type { AppThunk } from '../types';
import { selectBookDependents } from './bookActions';
import { adjustBookCopies, deleteRecords } from './recordActions';

export type ScanUndoRefusal = 'book_changed' | 'book_in_use' | 'offline';

/** The server already had this ISBN, so the scanned copies are waiting on the sync screen. */
function removeDuplicateCopy(bookId: string): AppThunk<ScanUndoRefusal | null> {
  return (dispatch, getState) => {
    const duplicate = selectFailures(getState())
      .filter(failure => isMutationOf(failure, 'books'))
      .find(({ record }) => record.id === bookId);
    if (!duplicate) {
      return 'book_changed';
    }
    const copies = duplicate.record.copies - 1;
    dispatch(
      copies === 0
        ? failuresDiscarded([duplicate.id])
        : retryFailures([{ ...duplicate, record: { ...duplicate.record, copies } }]),
    );
    return null;
  };
}

/**
 * Removes one scanned copy, and the book with its last one. Returns a refusal instead if that
 * could remove someone else's work. `expectedCopyCount` is the count before the first scan of
 * the book plus the scans that have not been undone.
 */
export function undoScan(
  bookId: string,
  expectedCopyCount: number,
): AppThunk<ScanUndoRefusal | null> {
  return (dispatch, getState) => {
    const state = getState();
    const book = selectRecord(state, 'books', bookId);
    if (book?.id !== bookId) {
      return dispatch(removeDuplicateCopy(bookId));
    }
    if (book.copies < expectedCopyCount) {
      return 'book_changed';
    }
    if (book.copies > 1) {
      dispatch(adjustBookCopies(book, -1));
      return null;
    }
    const { draftTags, printedTags, plans } = selectBookDependents(state, [book]);
    if (draftTags.length + printedTags.length + plans.length > 0) {
      return 'book_in_use';
    }
    // Other devices have this book, and a queued deletion would beat the copies that they add.
    if (book.revision > 0 && !selectIsOnline(state)) {
      return 'offline';
    }
    dispatch(deleteRecords('books', [book]));
    return null;
  };
}
