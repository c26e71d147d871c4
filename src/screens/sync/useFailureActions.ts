import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useToast } from '../../hooks/useToast';
import { retryFailures } from '../../store/outbox/failureActions';
import type { FailedMutation } from '../../store/outbox/mutation';
import { failuresDiscarded } from '../../store/outbox/outboxSlice';
import type { Book } from '../../types/records';
import { countAddableCopies, selectBookWithSameIsbn, selectCanRetry } from './failureRemedies';

interface FailureAction {
  label: string;
  variant: 'primary' | 'secondary' | 'tinted';
  onPress(): void;
}

/** Returns the actions that can work for `failure`. Discarding always can, and comes last. */
export function useFailureActions(failure: FailedMutation): FailureAction[] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { adjustBookCopies } = useRecordActions();
  const canRetry = useAppSelector(state => selectCanRetry(state, failure));
  const existingBook = useAppSelector(state => selectBookWithSameIsbn(state, failure));
  const copyCount = existingBook ? countAddableCopies(failure, existingBook) : 0;

  const addCopies = (book: Book): void => {
    adjustBookCopies(book, copyCount);
    dispatch(failuresDiscarded([failure.id]));
    toast.showSuccess(`${formatCount(copyCount, 'copy', 'copies')} added to ${book.title}`);
  };

  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: 'It is only on this device, so copy any text that you want to keep first.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(failuresDiscarded([failure.id]));
    }
  };

  const actions: FailureAction[] = [];
  if (canRetry) {
    actions.push({
      label: failure.error.code === 'superseded' ? 'Use my version' : 'Retry',
      variant: 'primary',
      onPress: () => dispatch(retryFailures([failure])),
    });
  }
  if (existingBook && copyCount > 0) {
    actions.push({
      label: 'Add the copies',
      variant: 'primary',
      onPress: () => addCopies(existingBook),
    });
  }
  if (existingBook) {
    actions.push({
      label: 'Open the book',
      variant: 'tinted',
      onPress: () => navigation.navigate('BookDetail', { bookId: existingBook.id }),
    });
  }
  return [...actions, { label: 'Discard', variant: 'secondary', onPress: confirmDiscard }];
}
