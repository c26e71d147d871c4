import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { spacing } from '../../../constants/theme';
import { EMPTY_BOOK_FILTERS } from '../../../domain/books/filters';
import { formatCount } from '../../../domain/text';
import type { LibraryState } from '../hooks/useLibrary';

function buildNotice(library: LibraryState): ComponentProps<typeof Notice> | null {
  const { criteria, results, missingTitleCount, changeFilters } = library;
  const isSearching = criteria.query.trim() !== '';

  if (isSearching && results.entries.length > 0 && results.otherClassCount > 0) {
    return {
      icon: 'school',
      message: `${formatCount(results.otherClassCount, 'match', 'matches')} elsewhere in the school.`,
      action: { label: 'Show all', onPress: () => changeFilters({ classId: null }) },
    };
  }
  if (criteria.filters.isMissingTitleOnly) {
    return {
      tone: 'warning',
      icon: 'create',
      message: 'We found no title for these. Tap a book to name it.',
      action: { label: 'Done', onPress: library.restoreDefaultFilters },
    };
  }
  if (!isSearching && missingTitleCount > 0) {
    const filters = { ...EMPTY_BOOK_FILTERS, isMissingTitleOnly: true };
    return {
      tone: 'warning',
      icon: 'create',
      message: `${formatCount(missingTitleCount, 'book needs', 'books need')} a name.`,
      action: { label: 'Show', onPress: () => changeFilters(filters) },
    };
  }
  return null;
}

export function LibraryNotice({ library }: { library: LibraryState }): ReactElement | null {
  const notice = buildNotice(library);
  return (
    notice && (
      <View style={styles.notice}>
        <Notice {...notice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.sm },
});
