import sortBy from 'lodash/sortBy';
import { memo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FieldRow } from '../../../components/forms/FieldRow';
import { ClassField, SubjectField } from '../../../components/forms/SchoolFields';
import { SelectField } from '../../../components/forms/SelectField';
import { FormTextField } from '../../../components/forms/TextField';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { accents } from '../../../constants/theme';
import type { Assignment, AssignmentInput } from '../../../domain/timetable/assignmentSchema';
import type { Lesson } from '../../../domain/timetable/types';
import { describeAvailability } from '../../../domain/timetable/wording';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectMembers } from '../../../store/selectors/school';

interface AssignmentFieldsProps {
  control: Control<AssignmentInput, unknown, Assignment>;
  /** The other lessons of the entry's slot. When given, the pickers show who is free. */
  concurrentLessons?: readonly Lesson[];
}

function AssignmentFieldsContent({
  control,
  concurrentLessons,
}: AssignmentFieldsProps): ReactElement {
  const members = useAppSelector(selectMembers);
  const classId = useController({ control, name: 'classId' });
  const subjectId = useController({ control, name: 'subjectId' });
  const teacherId = useController({ control, name: 'teacherId' });

  const findLesson = (field: 'classId' | 'teacherId', id: string): Lesson | undefined =>
    concurrentLessons?.find(({ entry }) => entry[field] === id);
  const teacherOptions = sortBy(members, ({ id }) => findLesson('teacherId', id) !== undefined).map(
    ({ id, displayName }) => ({
      value: id,
      label: displayName,
      description: concurrentLessons && describeAvailability(findLesson('teacherId', id)),
      color: concurrentLessons && (findLesson('teacherId', id) ? accents.danger : accents.success),
    }),
  );

  return (
    <>
      <FieldRow>
        <ClassField
          isRequired
          value={classId.field.value}
          onChange={classId.field.onChange}
          error={classId.fieldState.error?.message}
          describeClass={
            concurrentLessons && (id => describeAvailability(findLesson('classId', id)))
          }
        />
        <SubjectField
          isRequired
          value={subjectId.field.value}
          onChange={subjectId.field.onChange}
          error={subjectId.fieldState.error?.message}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          label="Teacher"
          options={teacherOptions}
          value={teacherId.field.value}
          onChange={teacherId.field.onChange}
          error={teacherId.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="room"
          label="Room"
          placeholder="Optional"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
        />
      </FieldRow>
    </>
  );
}

// Memoised, so that its three pickers do not render again for each lesson that is added.
export const AssignmentFields = memo(AssignmentFieldsContent);
