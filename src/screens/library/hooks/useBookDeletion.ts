import { describeBookDeletion } from '../../../domain/books/deletion';
import { formatCount } from '../../../domain/text';
import { useAppStore } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useToast } from '../../../hooks/useToast';
import { deleteBooks, selectBookDependents } from '../../../store/records/bookActions';
import type { Book } from '../../../types/records';

/** Returns a function that asks first, and resolves with whether the books were deleted. */
export function useBookDeletion(): (books: readonly Book[]) => Promise<boolean> {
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
      store.dispatch(deleteBooks(books));
      showSuccess(onlyBook ? 'Book deleted' : `${bookCount} deleted`);
    }
    return isConfirmed;
  };
}
