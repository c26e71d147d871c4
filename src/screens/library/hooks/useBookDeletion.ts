import { describeBookDeletion } from '../../../domain/books/deletion';
import { formatCount } from '../../../domain/text';
import { useAppStore } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useToast } from '../../../hooks/useToast';
import { selectBookDependents } from '../../../store/records/bookActions';
import { deleteRecords } from '../../../store/records/recordActions';
import type { Book } from '../../../types/records';

/**
 * Returns a function that asks and then deletes. `onDeleted` runs before the next render, so a
 * screen that closes itself never shows its not-found state.
 */
export function useBookDeletion(onDeleted: () => void): (books: readonly Book[]) => Promise<void> {
  const store = useAppStore();
  const confirm = useConfirm();
  const { showSuccess } = useToast();

  return async books => {
    const onlyBook = books.length === 1 ? books[0] : undefined;
    const bookCount = formatCount(books.length, 'book');
    const isConfirmed = await confirm({
      title: onlyBook ? `Delete “${onlyBook.title}”?` : `Delete ${bookCount}?`,
      message: describeBookDeletion(selectBookDependents(store.getState(), books)),
      confirmLabel: onlyBook ? 'Delete book' : `Delete ${bookCount}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      store.dispatch(deleteRecords('books', books));
      onDeleted();
      showSuccess(onlyBook ? 'Book deleted' : `${bookCount} deleted`);
    }
  };
}
