import { StackActions, useNavigation } from '@react-navigation/native';
import type { BookFormOutput } from '../../../domain/books/bookForm';
import { getDisplayTitle } from '../../../domain/books/titles';
import { parseIsbn } from '../../../domain/isbn';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { usePlatform } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { selectDuplicateBook } from '../../../store/selectors/books';
import type { Book } from '../../../types/records';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import type { BookFormState } from './useBookForm';

interface BookSubmission {
  submitForm(): Promise<void>;
  /** Puts a scanned code into the ISBN field, or opens the book that already has it. */
  acceptScan(code: string): void;
  openDuplicate(duplicate: Book): void;
}

export function useBookSubmission({ form, initialBook }: BookFormState): BookSubmission {
  const navigation = useNavigation();
  const store = useAppStore();
  const { haptics } = usePlatform();
  const { createRecord, updateRecord } = useRecordActions();
  const { showSuccess } = useToast();
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const findDuplicate = (): Book | undefined => {
    const { isbn } = parseIsbn(form.getValues('isbn'));
    return selectDuplicateBook(store.getState(), isbn, initialBook?.id);
  };

  const openDuplicate = ({ id }: Book): void => {
    const copiesToAdd = Math.max(form.getValues('copies'), 1);
    allowLeaving();
    navigation.dispatch(StackActions.replace('BookDetail', { bookId: id, copiesToAdd }));
  };

  const saveBook = (values: BookFormOutput): void => {
    allowLeaving();
    if (initialBook) {
      updateRecord('books', initialBook, pickChangedValues<Book>(initialBook, values));
      navigation.dispatch(StackActions.popTo('BookDetail', { bookId: initialBook.id }));
    } else {
      const { id } = createRecord('books', values);
      navigation.dispatch(StackActions.replace('BookDetail', { bookId: id }));
    }
    showSuccess(initialBook ? 'Changes saved' : 'Book added');
  };

  const submitForm = async (): Promise<void> => {
    const duplicate = findDuplicate();
    if (!duplicate) {
      await form.handleSubmit(saveBook, () => haptics.trigger('error'))();
    } else if (initialBook) {
      const message = `“${getDisplayTitle(duplicate)}” already has this ISBN.`;
      form.setError('isbn', { message }, { shouldFocus: true });
      haptics.trigger('error');
    } else {
      openDuplicate(duplicate);
    }
  };

  const acceptScan = (code: string): void => {
    form.setValue('isbn', code, { shouldDirty: true, shouldValidate: true });
    const duplicate = findDuplicate();
    // With a title typed, the user decides from the notice whether to leave it behind.
    if (duplicate && !initialBook && form.getValues('title') === '') {
      openDuplicate(duplicate);
    }
  };

  return { submitForm, acceptScan, openDuplicate };
}
