import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

export interface BookSelection {
  /** Null outside the selection mode. The selection outlasts changes of search and filters. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts the selection mode if necessary, as does `toggleBook`. */
  selectBooks(bookIds: readonly string[]): void;
  toggleBook(bookId: string): void;
  endSelection(): void;
}

export function useBookSelection(): BookSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = (): void => setSelectedIds(null);

  const toggleBook = useCallback((bookId: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      return ids.delete(bookId) ? ids : ids.add(bookId);
    });
  }, []);

  // Android's Back ends the selection mode instead of leaving the screen.
  usePreventRemove(selectedIds !== null, endSelection);

  return {
    selectedIds,
    selectBooks: bookIds => setSelectedIds(new Set(bookIds)),
    toggleBook,
    endSelection,
  };
}
