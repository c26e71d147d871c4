import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { BookCover } from '../../../components/books/BookCover';
import { BookPickerSheet } from '../../../components/books/BookPickerSheet';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectRecord } from '../../../store/selectors/records';

const COVER_WIDTH = 32;

interface PlanMaterialsProps {
  bookIds: readonly string[];
  /** Without it, the list is read-only. */
  onChange?(bookIds: string[]): void;
}

export function PlanMaterials({ bookIds, onChange }: PlanMaterialsProps): ReactElement | null {
  const picker = useDisclosure();
  const books = useAppSelector(
    state => bookIds.flatMap(id => selectRecord(state, 'books', id) ?? []),
    shallowEqual,
  );
  const linkedIds = books.map(book => book.id);
  const toggleBook = (bookId: string): void => onChange?.(xor(linkedIds, [bookId]));
  if (!onChange && books.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Materials" />
      <RowGroup>
        {books.map(book => (
          <ListRow
            key={book.id}
            title={book.title}
            subtitle={book.author ?? undefined}
            leading={<BookCover book={book} width={COVER_WIDTH} />}
            trailing={
              onChange && (
                <IconButton
                  icon="close"
                  size={20}
                  label={`Remove ${book.title}`}
                  onPress={() => toggleBook(book.id)}
                />
              )
            }
          />
        ))}
        {onChange && (
          <ListRow
            title="Link library books"
            leading={<IconTile icon="add" size={COVER_WIDTH} />}
            onPress={picker.open}
          />
        )}
      </RowGroup>
      <BookPickerSheet
        isMultiple
        selectedIds={linkedIds}
        onSelect={book => toggleBook(book.id)}
        isOpen={picker.isOpen}
        onClose={picker.close}
      />
    </>
  );
}
