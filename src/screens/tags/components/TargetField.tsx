import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { BookPickerSheet } from '../../../components/books/BookPickerSheet';
import { PressableField } from '../../../components/forms/PressableField';
import { FormTextField } from '../../../components/forms/TextField';
import { MAX_TITLE_LENGTH } from '../../../constants/limits';
import { formatCount } from '../../../domain/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Book } from '../../../types/records';
import type { TagForm } from '../hooks/useTagForm';

const NAME_FIELDS = {
  folder: { label: 'Folder name', placeholder: 'Science notes', icon: 'folder-outline' },
  file: { label: 'File name', placeholder: 'Spring term reports', icon: 'document-outline' },
  page: { label: 'Page name', placeholder: 'Page 42', icon: 'bookmark-outline' },
} as const;

function BookField({ form, isMultiple }: { form: TagForm; isMultiple: boolean }): ReactElement {
  const { methods, values, books, changeField } = form;
  const picker = useDisclosure();
  const singleTitle = books[0]?.title ?? values.deletedBookTitle ?? undefined;

  const selectBook = (book: Book): void => {
    changeField('bookIds', isMultiple ? xor(values.bookIds, [book.id]) : [book.id]);
    // The class follows the book only until the user has chosen a class or a student.
    const hasChosenOwner =
      methods.getFieldState('classId').isTouched ||
      methods.getFieldState('studentName').isTouched ||
      values.studentName !== null;
    if (!isMultiple && book.classId && !hasChosenOwner) {
      methods.setValue('classId', book.classId);
    }
  };

  return (
    <>
      <PressableField
        label={isMultiple ? 'Books' : 'Book'}
        icon="book-outline"
        placeholder="Choose a book"
        valueText={
          books.length > 1 ? `${formatCount(books.length, 'book')}, one tag each` : singleTitle
        }
        error={methods.formState.errors.bookIds?.message}
        onPress={picker.open}
      />
      <BookPickerSheet
        selectedIds={values.bookIds}
        isMultiple={isMultiple}
        onSelect={selectBook}
        isOpen={picker.isOpen}
        onClose={picker.close}
      />
    </>
  );
}

/** Chooses the book or books, or names the folder, file or page. */
export function TargetField({ form }: { form: TagForm }): ReactElement {
  const { targetType, bookIds } = form.values;
  const [isMultiple] = useState(bookIds.length > 1);

  if (targetType === 'book') {
    return <BookField form={form} isMultiple={isMultiple} />;
  }
  return (
    <FormTextField
      {...NAME_FIELDS[targetType]}
      control={form.methods.control}
      name="targetName"
      maxLength={MAX_TITLE_LENGTH}
      returnKeyType="done"
    />
  );
}
