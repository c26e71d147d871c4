import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  /** Plural, such as "books". */
  noun: string;
  query: string;
  onClear(): void;
}

export function NoResultsState({ noun, query, onClear }: NoResultsStateProps): ReactElement {
  const searchedText = query.trim();
  return (
    <EmptyState
      icon="search"
      title={searchedText ? `No ${noun} match “${searchedText}”` : `No ${noun} match these filters`}
      message="Check the spelling, or clear the filters to see everything."
      secondaryAction={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
