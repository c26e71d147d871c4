import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Footer } from '../../components/layout/Footer';
import type { HeaderProps } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { formatNumber } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSelection } from '../../hooks/useSelection';
import { selectBookCount } from '../../store/selectors/books';
import type { ScreenProps } from '../../types/navigation';
import { BookList } from './components/BookList';
import { LibraryToolbar } from './components/LibraryToolbar';
import { MoveBooksSheet } from './components/MoveBooksSheet';
import { useBulkActions } from './hooks/useBulkActions';
import { useLibrary } from './hooks/useLibrary';

export function LibraryScreen({ navigation, route }: ScreenProps<'Library'>): ReactElement {
  const { isSearchFocused, isTagged } = route.params ?? {};
  const hasBooks = useAppSelector(selectBookCount) > 0;
  const refreshControl = useRefreshControl();
  const library = useLibrary(isTagged);
  const selection = useSelection();
  const { moveSheet, moveSelected, deleteSelected, tagSelected } = useBulkActions(selection);
  const isSelecting = selection.selectedIds !== null;
  const selectedCount = selection.selectedIds?.size ?? 0;
  const hasSelection = selectedCount > 0;
  // On a small phone the floating button would cover that state's own button.
  const hasNoMatches = hasBooks && library.results.entries.length === 0;

  const openScanner = (): void => navigation.navigate('Scanner');
  const openImport = (): void => navigation.navigate('ImportBooks');

  const browsingHeader: HeaderProps = {
    title: 'Library',
    action: { icon: 'scan-outline', label: 'Scan', onPress: openScanner },
  };
  const selectionHeader: HeaderProps = {
    title: hasSelection ? `${formatNumber(selectedCount)} selected` : 'Select books',
    action: hasSelection
      ? { icon: 'trash-outline', label: 'Delete selected books', onPress: deleteSelected }
      : undefined,
    onClose: selection.endSelection,
  };
  const selectionFooter = (
    <Footer>
      <Button
        variant="secondary"
        label="Move"
        isDisabled={!hasSelection}
        onPress={moveSheet.open}
      />
      <Button
        icon="pricetag-outline"
        label="Make tags"
        isDisabled={!hasSelection}
        onPress={tagSelected}
      />
    </Footer>
  );

  return (
    <Screen
      isTopLevel
      {...(isSelecting ? selectionHeader : browsingHeader)}
      footer={isSelecting && selectionFooter}
    >
      {hasBooks ? (
        <>
          <LibraryToolbar
            library={library}
            selection={selection}
            isSearchFocused={isSearchFocused}
          />
          <BookList library={library} selection={selection} />
        </>
      ) : (
        <ScrollContent hasFloatingButton refreshControl={refreshControl}>
          <EmptyState
            icon="library"
            title="No books yet"
            message="Scan a shelf with your camera, or bring in the list you already keep."
            action={{ label: 'Scan books', icon: 'scan-outline', onPress: openScanner }}
            secondaryAction={{
              label: 'Import a list',
              icon: 'document-text-outline',
              onPress: openImport,
            }}
          />
        </ScrollContent>
      )}
      {!isSelecting && !hasNoMatches && (
        <FloatingButton label="Add book" onPress={() => navigation.navigate('BookEditor')} />
      )}
      <MoveBooksSheet isOpen={moveSheet.isOpen} onClose={moveSheet.close} onMove={moveSelected} />
    </Screen>
  );
}
