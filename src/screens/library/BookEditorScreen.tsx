import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { NotFoundState } from '../../components/states/NotFoundState';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../types/navigation';
import { BookFields } from './components/BookFields';
import { CoverField } from './components/CoverField';
import { IsbnField } from './components/IsbnField';
import { useBookForm } from './hooks/useBookForm';
import { useBookSubmission } from './hooks/useBookSubmission';

export function BookEditorScreen({ route }: ScreenProps<'BookEditor'>): ReactElement {
  const { bookId, isbn } = route.params ?? {};
  const book = useRecord('books', bookId);
  const state = useBookForm(book, isbn);
  const { submitForm, acceptScan, openDuplicate } = useBookSubmission(state);
  const { duplicate, form } = state;
  const isDeleted = bookId !== undefined && !book;

  if (isDeleted && !form.formState.isDirty) {
    return (
      <Screen title="Edit book">
        <NotFoundState noun="book" />
      </Screen>
    );
  }
  return (
    <Screen
      title={book ? 'Edit book' : 'Add book'}
      footer={
        <Footer>
          <Button label="Save book" isLoading={form.formState.isSubmitting} onPress={submitForm} />
        </Footer>
      }
    >
      <ScrollContent>
        {isDeleted && (
          <Notice
            tone="warning"
            message="This book was deleted on another device. Save to add it again."
          />
        )}
        <IsbnField state={state} onScan={acceptScan} />
        {duplicate && !book && (
          <Notice
            message={`“${duplicate.title}” is already in the library.`}
            action={{ label: 'Open it', onPress: () => openDuplicate(duplicate) }}
          />
        )}
        <BookFields state={state} />
        {book && <CoverField book={book} />}
      </ScrollContent>
    </Screen>
  );
}
