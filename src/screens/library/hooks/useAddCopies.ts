import { MAX_BOOK_COPIES } from '../../../constants/limits';
import { formatCount } from '../../../domain/text';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { describeErrorCode } from '../../../services/errorMessages';
import type { Book } from '../../../types/records';

export function useAddCopies(): (book: Book, count: number) => void {
  const { adjustBookCopies } = useRecordActions();
  const { showSuccess, showError } = useToast();

  return (book, count) => {
    const copies = book.copies + count;
    if (copies > MAX_BOOK_COPIES) {
      showError(describeErrorCode('copies_out_of_range'));
      return;
    }
    adjustBookCopies(book, count);
    showSuccess(`Now ${formatCount(copies, 'copy', 'copies')}`, {
      label: 'Undo',
      onPress: () => adjustBookCopies(book, -count),
    });
  };
}
