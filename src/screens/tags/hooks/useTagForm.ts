import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { listTagValues, tagFormSchema, type TagFormValues } from '../../../domain/tags/tagForm';
import {
  buildTagLabel,
  PREVIEW_TAG_ID,
  type TagLabel,
  type TagValues,
} from '../../../domain/tags/tagLabel';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectClasses } from '../../../store/selectors/school';
import { selectBooksByIds, selectClassStudentNames } from '../../../store/selectors/tagSources';
import type { Book } from '../../../types/records';

export interface TagForm {
  methods: UseFormReturn<TagFormValues>;
  values: TagFormValues;
  books: Book[];
  classStudentNames: string[];
  /** One element for each tag that saving creates. */
  tags: TagValues[];
  labels: TagLabel[];
  /** Sets a field as the user's own choice, which no default replaces. */
  changeField: UseFormReturn<TagFormValues>['setValue'];
}

export function useTagForm(defaultValues: TagFormValues): TagForm {
  const methods = useForm({ defaultValues, resolver: zodResolver(tagFormSchema) });
  const values = useWatch({ control: methods.control, compute: (all: TagFormValues) => all });
  const books = useAppSelector(state => selectBooksByIds(state, values.bookIds));
  const classes = useAppSelector(selectClasses);
  const classStudentNames = useAppSelector(state => selectClassStudentNames(state, values.classId));

  const tags = useMemo(
    () => listTagValues(values, books, classStudentNames),
    [values, books, classStudentNames],
  );
  const labels = useMemo(() => {
    const booksById = new Map<string | null, Book>(books.map(book => [book.id, book]));
    const classNamesById = new Map<string | null, string>(
      classes.map(({ id, name }) => [id, name]),
    );
    return tags.map(tag =>
      buildTagLabel(
        { ...tag, id: PREVIEW_TAG_ID },
        booksById.get(tag.targetId),
        classNamesById.get(tag.classId),
      ),
    );
  }, [tags, books, classes]);

  return {
    methods,
    values,
    books,
    classStudentNames,
    tags,
    labels,
    changeField: (name, value) =>
      methods.setValue(name, value, {
        shouldDirty: true,
        shouldTouch: true,
        shouldValidate: methods.formState.isSubmitted,
      }),
  };
}
