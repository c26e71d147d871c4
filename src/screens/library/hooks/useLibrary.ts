import { useDeferredValue, useMemo, useState } from 'react';
import { z } from 'zod';
import { EMPTY_BOOK_FILTERS, OWN_CLASSES, type BookFilters } from '../../../domain/books/filters';
import { BOOK_GROUP_FIELDS } from '../../../domain/books/grouping';
import { BOOK_SORT_ORDERS } from '../../../domain/books/sortKeys';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalValue } from '../../../hooks/useLocalValue';
import {
  selectLibraryResults,
  selectMissingTitleCount,
  selectOwnClassIds,
  type LibraryCriteria,
  type LibraryResults,
} from '../../../store/selectors/library';
import { selectCurrentMember } from '../../../store/selectors/session';

const arrangementSchema = z.object({
  sortOrder: z.enum(BOOK_SORT_ORDERS),
  groupField: z.enum(BOOK_GROUP_FIELDS).nullable(),
});

type Arrangement = z.infer<typeof arrangementSchema>;

const DEFAULT_ARRANGEMENT: Arrangement = { sortOrder: 'title', groupField: null };

export interface LibraryState {
  /** The text in the search field, which `criteria.query` follows once the list has rendered. */
  query: string;
  criteria: LibraryCriteria;
  results: LibraryResults;
  missingTitleCount: number;
  setQuery(query: string): void;
  changeFilters(changes: Partial<BookFilters>): void;
  clearFilters(): void;
  restoreDefaultFilters(): void;
  setArrangement(arrangement: Arrangement): void;
}

/** `isTagged` comes from a school-wide count, so it opens the list on the whole school. */
export function useLibrary(isTagged: boolean | undefined): LibraryState {
  const startsOnOwnClasses = useAppSelector(
    state => selectCurrentMember(state).role === 'teacher' && selectOwnClassIds(state).size > 0,
  );
  const missingTitleCount = useAppSelector(selectMissingTitleCount);
  const [query, setQuery] = useState('');
  const defaultFilters = {
    ...EMPTY_BOOK_FILTERS,
    classId: startsOnOwnClasses ? OWN_CLASSES : null,
  };
  const [filters, setFilters] = useState<BookFilters>(
    isTagged === undefined ? defaultFilters : { ...EMPTY_BOOK_FILTERS, isTagged },
  );
  const [arrangement = DEFAULT_ARRANGEMENT, setArrangement] = useLocalValue(
    'libraryArrangement',
    arrangementSchema,
  );

  if (filters.isMissingTitleOnly && missingTitleCount === 0) {
    setFilters(defaultFilters);
  }

  const deferredQuery = useDeferredValue(query);
  const criteria = useMemo(
    () => ({ ...arrangement, query: deferredQuery, filters }),
    [arrangement, deferredQuery, filters],
  );
  const results = useAppSelector(state => selectLibraryResults(state, criteria));

  const clearFilters = (): void => {
    setQuery('');
    setFilters(EMPTY_BOOK_FILTERS);
  };

  return {
    query,
    criteria,
    results,
    missingTitleCount,
    setQuery,
    changeFilters: changes => setFilters({ ...filters, ...changes }),
    clearFilters,
    restoreDefaultFilters: () => setFilters(defaultFilters),
    setArrangement,
  };
}
