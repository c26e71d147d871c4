import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoResultsState } from '../../../components/states/NoResultsState';
import { OWN_CLASSES } from '../../../domain/books/filters';
import { formatCount } from '../../../domain/text';
import type { LibraryState } from '../hooks/useLibrary';

export function NoMatchesState({ library }: { library: LibraryState }): ReactElement {
  const { query, filters } = library.criteria;
  const { otherClassCount } = library.results;

  if (otherClassCount === 0) {
    return <NoResultsState noun="books" query={query} onClear={library.clearFilters} />;
  }
  return (
    <EmptyState
      icon="school"
      title={filters.classId === OWN_CLASSES ? 'None in your classes' : 'None in this class'}
      message={`${formatCount(otherClassCount, 'book matches', 'books match')} elsewhere in the school.`}
      action={{
        label: 'Show the whole school',
        onPress: () => library.changeFilters({ classId: null }),
      }}
    />
  );
}
