import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import {
  bookFormSchema,
  buildBookFormInput,
  getGradeForClass,
  parseCompleteIsbn,
  type BookFormInput,
  type BookFormOutput,
} from '../../../domain/books/bookForm';
import { isUntitled } from '../../../domain/books/titles';
import { useAppSelector, useAppStore } from '../../../hooks/useAppStore';
import type { BookDetails } from '../../../services/isbnRequests';
import { selectDuplicateBook } from '../../../store/selectors/books';
import { selectRecord } from '../../../store/selectors/records';
import type { Book } from '../../../types/records';
import { useIsbnLookup, type LookupStatus } from './useIsbnLookup';

const LOOKUP_FIELDS = ['title', 'author'] as const;

export interface BookFormState {
  form: UseFormReturn<BookFormInput, unknown, BookFormOutput>;
  /** The book as it was when the form opened; undefined for a new one, or once it is deleted. */
  initialBook: Book | undefined;
  /** Another book that has the ISBN in the form. */
  duplicate: Book | undefined;
  lookupStatus: LookupStatus;
  changeClass(classId: string | null): void;
}

export function useBookForm(book: Book | undefined, initialIsbn?: string): BookFormState {
  const store = useAppStore();
  const [openedBook] = useState(book);
  const initialBook = book && openedBook;
  const form = useForm({
    resolver: zodResolver(bookFormSchema),
    defaultValues: buildBookFormInput(openedBook, initialIsbn),
  });
  const isbn = parseCompleteIsbn(useWatch({ control: form.control, name: 'isbn' }));
  const duplicate = useAppSelector(state => selectDuplicateBook(state, isbn, book?.id));
  const lastDetails = useRef<BookDetails | null>(null);

  // What the lookup of a previous ISBN filled in is replaced; what the user typed is not.
  const fillEmptyFields = (details: BookDetails | null): void => {
    for (const field of LOOKUP_FIELDS) {
      const value = form.getValues(field);
      if (value.trim() === '' || value === lastDetails.current?.[field]) {
        form.setValue(field, details?.[field] ?? '', {
          shouldDirty: true,
          shouldValidate: form.formState.isSubmitted,
        });
      }
    }
    lastDetails.current = details;
  };
  const needsLookup = !openedBook || isbn !== openedBook.isbn || isUntitled(openedBook);
  const lookupStatus = useIsbnLookup(needsLookup && !duplicate ? isbn : null, fillEmptyFields);

  const changeClass = (classId: string | null): void => {
    // The store is read here because the class may have been created by this same event.
    const state = store.getState();
    const gradeLevel = getGradeForClass(
      form.getValues('gradeLevel'),
      selectRecord(state, 'classes', form.getValues('classId')),
      selectRecord(state, 'classes', classId),
    );
    form.setValue('classId', classId, { shouldDirty: true });
    form.setValue('gradeLevel', gradeLevel, { shouldDirty: true });
  };

  return { form, initialBook, duplicate, lookupStatus, changeClass };
}
