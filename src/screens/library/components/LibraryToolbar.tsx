import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/common/TextButton';
import { SearchField } from '../../../components/forms/SearchField';
import { spacing } from '../../../constants/theme';
import type { Selection } from '../../../hooks/useSelection';
import type { LibraryState } from '../hooks/useLibrary';
import { ArrangementButton } from './ArrangementButton';
import { LibraryFilters } from './LibraryFilters';
import { TransferButton } from './TransferButton';

interface LibraryToolbarProps {
  library: LibraryState;
  selection: Selection;
}

function SelectAllButton({ library, selection }: LibraryToolbarProps): ReactElement {
  const { entries } = library.results;
  const { selectedIds, selectIds } = selection;
  const isAllSelected = entries.every(({ book }) => selectedIds?.has(book.id));
  const selectAll = (): void =>
    selectIds([...(selectedIds ?? []), ...entries.map(({ book }) => book.id)]);

  return isAllSelected ? (
    <TextButton isSmall label="Select none" onPress={() => selectIds([])} />
  ) : (
    <TextButton isSmall label="Select all" onPress={selectAll} />
  );
}

export function LibraryToolbar({
  library,
  selection,
  isSearchFocused,
}: LibraryToolbarProps & { isSearchFocused?: boolean }): ReactElement {
  return (
    <View style={styles.toolbar}>
      <SearchField
        label="Search title, author or ISBN"
        value={library.query}
        onChangeText={library.setQuery}
        autoFocus={isSearchFocused}
      />
      <LibraryFilters filters={library.criteria.filters} onChange={library.changeFilters} />
      <View style={styles.summary}>
        <ArrangementButton library={library} />
        <View style={styles.actions}>
          {selection.selectedIds ? (
            <SelectAllButton library={library} selection={selection} />
          ) : (
            <>
              <TransferButton />
              <TextButton isSmall label="Select" onPress={() => selection.selectIds([])} />
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
  summary: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.lg, marginLeft: 'auto' },
});
