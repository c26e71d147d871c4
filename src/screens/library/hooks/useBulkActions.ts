import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import { formatCount, formatNumber } from '../../../domain/text';
import { useAppStore } from '../../../hooks/useAppStore';
import { useDisclosure, type Disclosure } from '../../../hooks/useDisclosure';
import { useRecordActions } from '../../../hooks/useRecordActions';
import type { Selection } from '../../../hooks/useSelection';
import { useToast } from '../../../hooks/useToast';
import { moveBooks, type BookDestination } from '../../../store/records/bookActions';
import { selectRecord } from '../../../store/selectors/records';
import type { Book } from '../../../types/records';
import { useBookDeletion } from './useBookDeletion';

/** Each book is an outbox entry, and a long outbox slows every later edit until it is sent. */
const MAX_BULK_BOOK_COUNT = 2000;

interface BulkActions {
  moveSheet: Disclosure;
  moveSelected(destination: BookDestination): void;
  deleteSelected(): Promise<void>;
  tagSelected(): void;
}

export function useBulkActions({ selectedIds, endSelection }: Selection): BulkActions {
  const navigation = useNavigation();
  const store = useAppStore();
  const { updateRecords } = useRecordActions();
  const { showSuccess, showError } = useToast();
  const confirmDeletion = useBookDeletion(endSelection);
  const moveSheet = useDisclosure();

  // A selected book may have been deleted on another device since.
  const getSelectedBooks = (): Book[] =>
    [...(selectedIds ?? [])].flatMap(id => selectRecord(store.getState(), 'books', id) ?? []);

  const checkLimit = (): boolean => {
    const isWithinLimit = (selectedIds?.size ?? 0) <= MAX_BULK_BOOK_COUNT;
    if (!isWithinLimit) {
      showError(`Select up to ${formatNumber(MAX_BULK_BOOK_COUNT)} books at a time.`);
    }
    return isWithinLimit;
  };

  const moveSelected = (destination: BookDestination): void => {
    const books = getSelectedBooks();
    const undoUpdates = books.map(record => ({
      record,
      changes: pick(record, ['classId', 'subjectId', 'gradeLevel']),
    }));
    store.dispatch(moveBooks(books, destination));
    moveSheet.close();
    endSelection();
    showSuccess(`${formatCount(books.length, 'book')} moved`, {
      label: 'Undo',
      onPress: () => updateRecords('books', undoUpdates),
    });
  };

  const deleteSelected = async (): Promise<void> => {
    if (checkLimit()) {
      await confirmDeletion(getSelectedBooks());
    }
  };

  const tagSelected = (): void => {
    if (checkLimit()) {
      navigation.navigate('Templates', { bookIds: getSelectedBooks().map(book => book.id) });
      endSelection();
    }
  };

  return {
    moveSheet: { ...moveSheet, open: () => checkLimit() && moveSheet.open() },
    moveSelected,
    deleteSelected,
    tagSelected,
  };
}
