import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldRow } from '../../../components/forms/FieldRow';
import { ClassField, SubjectField } from '../../../components/forms/SchoolFields';
import { StepperField } from '../../../components/forms/StepperField';
import { FormTextField } from '../../../components/forms/TextField';
import { MAX_BOOK_COPIES } from '../../../constants/limits';
import { isMissingTitle } from '../../../domain/books/titles';
import type { BookFormState } from '../hooks/useBookForm';

/** Every field of a book but its ISBN. */
export function BookFields({ state }: { state: BookFormState }): ReactElement {
  const { control, setFocus } = state.form;
  const classId = useController({ control, name: 'classId' });
  const subjectId = useController({ control, name: 'subjectId' });
  const copies = useController({ control, name: 'copies' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoFocus={state.initialBook && isMissingTitle(state.initialBook)}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('author')}
      />
      <FormTextField
        control={control}
        name="author"
        label="Author"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldRow>
        <ClassField value={classId.field.value} onChange={state.changeClass} />
        <SubjectField value={subjectId.field.value} onChange={subjectId.field.onChange} />
      </FieldRow>
      <FieldRow>
        <FormTextField control={control} name="gradeLevel" label="Grade" returnKeyType="done" />
        <StepperField
          label="Copies"
          min={1}
          max={MAX_BOOK_COPIES}
          value={copies.field.value}
          onChange={copies.field.onChange}
          error={copies.fieldState.error?.message}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Shelf, condition, reading level…"
        multiline
      />
    </>
  );
}
