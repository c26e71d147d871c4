import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

export interface Selection {
  /** Null outside the selection mode. The selection outlasts changes of search and filters. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts the selection mode if necessary, as does `toggleId`. */
  selectIds(ids: readonly string[]): void;
  toggleId(id: string): void;
  endSelection(): void;
}

/** The selection mode of a list. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = (): void => setSelectedIds(null);

  const toggleId = useCallback((id: string) => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      return ids.delete(id) ? ids : ids.add(id);
    });
  }, []);

  // Android's Back ends the selection mode instead of leaving the screen.
  usePreventRemove(selectedIds !== null, endSelection);

  return { selectedIds, selectIds: ids => setSelectedIds(new Set(ids)), toggleId, endSelection };
}
