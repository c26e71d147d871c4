import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/common/Button';
import { TextButton } from '../../../components/common/TextButton';
import { FormTextField } from '../../../components/forms/TextField';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { suggestSubjectColor } from '../../../domain/classes';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { selectSubjects } from '../../../store/selectors/school';
import type { Subject } from '../../../types/records';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import { createNameSchema } from '../nameSchema';
import { ColorField } from './ColorField';
import { SheetForm } from './SheetForm';

interface SubjectFormProps {
  /** Without it, the form adds a subject. */
  subject?: Subject;
  onSaved(): void;
  onDelete(): void;
}

export function SubjectForm({ subject, onSaved, onDelete }: SubjectFormProps): ReactElement {
  const { createRecord, updateRecord } = useRecordActions();
  const subjects = useAppSelector(selectSubjects);
  const takenNames = subjects.filter(({ id }) => id !== subject?.id).map(({ name }) => name);
  const schema = z.object({ name: createNameSchema('subject', takenNames), colour: z.string() });
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: subject?.name ?? '',
      colour: subject?.colour ?? suggestSubjectColor(subjects),
    },
  });

  const saveSubject = handleSubmit(values => {
    if (subject) {
      updateRecord('subjects', subject, pickChangedValues({ ...formState.defaultValues }, values));
    } else {
      createRecord('subjects', values);
    }
    onSaved();
  });

  return (
    <SheetForm>
      <FormTextField
        control={control}
        name="name"
        label="Subject name"
        placeholder="Such as Science"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ColorField value={watch('colour')} onChange={colour => setValue('colour', colour)} />
      <Button
        label="Save subject"
        isDisabled={formState.isSubmitSuccessful}
        onPress={saveSubject}
      />
      {subject && <TextButton label="Delete subject" color="errorText" onPress={onDelete} />}
    </SheetForm>
  );
}
