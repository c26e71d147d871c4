import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBooksMatching } from '../../store/selectors/books';
import type { Book } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SearchField } from '../forms/SearchField';
import type { ModalControls } from '../overlays/AppModal';
import { BottomSheet } from '../overlays/BottomSheet';
import { OptionRow } from '../overlays/OptionRow';
import { BookCover } from './BookCover';

interface BookListProps {
  selectedIds: readonly string[];
  isMultiple: boolean;
  onSelect(book: Book): void;
}

/** Mounted only while the sheet is open, so a closed picker searches nothing. */
function SearchableBookList({ selectedIds, isMultiple, onSelect }: BookListProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const books = useAppSelector(state => selectBooksMatching(state, deferredQuery));

  return (
    <>
      <SearchField label="Search title, author or ISBN" value={query} onChangeText={setQuery} />
      <FlashList
        data={books}
        keyExtractor={book => book.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: book }) => (
          <OptionRow
            label={book.title}
            description={book.author ?? undefined}
            leading={<BookCover book={book} width={32} />}
            isMultiple={isMultiple}
            isSelected={selectedIds.includes(book.id)}
            onPress={() => onSelect(book)}
          />
        )}
        ListEmptyComponent={
          <AppText color="textMuted" isCentered style={styles.empty}>
            {query ? `No books match “${query}”.` : 'Add books in the Library to choose them here.'}
          </AppText>
        }
      />
    </>
  );
}

interface BookPickerSheetProps extends ModalControls {
  selectedIds: readonly string[];
  /** With `isMultiple` it toggles the book and the sheet stays open. */
  onSelect(book: Book): void;
  isMultiple?: boolean;
}

export function BookPickerSheet({
  selectedIds,
  onSelect,
  isMultiple = false,
  ...controls
}: BookPickerSheetProps): ReactElement {
  const selectBook = (book: Book): void => {
    onSelect(book);
    if (!isMultiple) {
      controls.onClose();
    }
  };
  return (
    <BottomSheet
      {...controls}
      isTall
      title={isMultiple ? 'Choose books' : 'Choose a book'}
      footer={isMultiple && <Button label="Done" onPress={controls.onClose} />}
    >
      <SearchableBookList selectedIds={selectedIds} isMultiple={isMultiple} onSelect={selectBook} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xxl },
});
