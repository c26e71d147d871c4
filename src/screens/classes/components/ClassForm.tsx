import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/common/Button';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormTextField } from '../../../components/forms/TextField';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { suggestGradeLevel } from '../../../domain/classes';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { selectClasses } from '../../../store/selectors/school';
import { selectCurrentMember } from '../../../store/selectors/session';
import type { ClassGroup } from '../../../types/records';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import { createNameSchema } from '../nameSchema';
import { SheetForm } from './SheetForm';

interface ClassFormProps {
  /** Without it, the form adds a class. */
  classGroup?: ClassGroup;
  onSaved(): void;
}

export function ClassForm({ classGroup, onSaved }: ClassFormProps): ReactElement {
  const { createRecord, updateRecord } = useRecordActions();
  const member = useAppSelector(selectCurrentMember);
  const takenNames = useAppSelector(selectClasses)
    .filter(({ id }) => id !== classGroup?.id)
    .map(({ name }) => name);
  const schema = z.object({
    name: createNameSchema('class', takenNames),
    gradeLevel: z.string().trim(),
  });
  const { control, formState, handleSubmit, setFocus, watch } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: classGroup?.name ?? '', gradeLevel: classGroup?.gradeLevel ?? '' },
  });

  const saveClass = handleSubmit(values => {
    if (classGroup) {
      const changes = pickChangedValues({ ...formState.defaultValues }, values);
      updateRecord('classes', classGroup, changes);
    } else {
      const gradeLevel = values.gradeLevel || suggestGradeLevel(values.name);
      const teacherIds = member.role === 'teacher' ? [member.id] : [];
      createRecord('classes', { name: values.name, gradeLevel, teacherIds });
    }
    onSaved();
  });

  return (
    <SheetForm>
      <FieldRow weights={[2, 1]}>
        <FormTextField
          control={control}
          name="name"
          label="Class name"
          placeholder="Such as 4B"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('gradeLevel')}
        />
        <FormTextField
          control={control}
          name="gradeLevel"
          label="Grade"
          placeholder={classGroup ? '' : suggestGradeLevel(watch('name'))}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={saveClass}
        />
      </FieldRow>
      <Button label="Save class" isDisabled={formState.isSubmitSuccessful} onPress={saveClass} />
    </SheetForm>
  );
}
