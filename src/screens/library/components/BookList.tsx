import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import xor from 'lodash/xor';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ContentList } from '../../../components/layout/ContentList';
import { flattenGroups, type BookListItem } from '../../../domain/books/grouping';
import { isMissingTitle } from '../../../domain/books/titles';
import type { Selection } from '../../../hooks/useSelection';
import type { Book } from '../../../types/records';
import type { LibraryState } from '../hooks/useLibrary';
import { BookRow } from './BookRow';
import { GroupHeading } from './GroupHeading';
import { LibraryNotice } from './LibraryNotice';
import { NoMatchesState } from './NoMatchesState';

interface BookListProps {
  library: LibraryState;
  selection: Selection;
}

function getItemKey(item: BookListItem): string {
  return 'book' in item ? item.book.id : item.key;
}

function getItemType(item: BookListItem): string {
  return 'book' in item ? 'book' : 'group';
}

export function BookList({ library, selection }: BookListProps): ReactElement {
  const navigation = useNavigation();
  const list = useRef<FlashListRef<BookListItem>>(null);
  const [collapsedKeys, setCollapsedKeys] = useState<string[]>([]);
  const { criteria, results } = library;
  const items = useMemo(
    () => (results.groups ? flattenGroups(results.groups, collapsedKeys) : results.entries),
    [results, collapsedKeys],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    // A collapsed group must not hide the matches of a new search.
    setCollapsedKeys(keys => (keys.length > 0 ? [] : keys));
  }, [criteria]);

  const openBook = useCallback(
    (book: Book) =>
      navigation.navigate(isMissingTitle(book) ? 'BookEditor' : 'BookDetail', { bookId: book.id }),
    [navigation],
  );

  const renderItem = ({ item }: { item: BookListItem }): ReactElement =>
    'book' in item ? (
      <BookRow
        book={item.book}
        isSelected={selection.selectedIds?.has(item.book.id)}
        onOpen={openBook}
        onToggle={selection.toggleId}
      />
    ) : (
      <GroupHeading
        group={item}
        isCollapsed={collapsedKeys.includes(item.key)}
        onPress={() => setCollapsedKeys(keys => xor(keys, [item.key]))}
      />
    );

  return (
    <ContentList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      hasFloatingButton={!selection.selectedIds}
      ListHeaderComponent={<LibraryNotice library={library} />}
      ListEmptyComponent={<NoMatchesState library={library} />}
    />
  );
}
