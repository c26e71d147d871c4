import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/common/Notice';
import { spacing } from '../../../constants/theme';
import { formatCount } from '../../../domain/text';
import type { LibraryState } from '../hooks/useLibrary';

export function LibraryNotices({ library }: { library: LibraryState }): ReactElement | null {
  const { criteria, results, missingTitleCount } = library;
  const isSearching = criteria.query.trim() !== '';

  if (isSearching && results.otherClassCount > 0) {
    return (
      <View style={styles.notice}>
        <Notice
          icon="school"
          message={`${formatCount(results.otherClassCount, 'match', 'matches')} elsewhere in the school.`}
          action={{ label: 'Show all', onPress: () => library.changeFilters({ classId: null }) }}
        />
      </View>
    );
  }
  if (criteria.isMissingTitleOnly) {
    return (
      <View style={styles.notice}>
        <Notice
          tone="warning"
          icon="create"
          message="We found no title for these. Tap a book to name it."
          action={{ label: 'Done', onPress: () => library.setIsMissingTitleOnly(false) }}
        />
      </View>
    );
  }
  if (isSearching || missingTitleCount === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        icon="create"
        message={`${formatCount(missingTitleCount, 'scanned book needs', 'scanned books need')} a name.`}
        action={{ label: 'Show', onPress: () => library.setIsMissingTitleOnly(true) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.sm },
});
