import type { ReactElement } from 'react';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { suggestGradeLevel, suggestSubjectColor } from '../../domain/classes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useClassOptions, useSubjectOptions } from '../../hooks/useSchoolOptions';
import { selectSubjects } from '../../store/selectors/school';
import { selectCurrentMember } from '../../store/selectors/session';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface SchoolFieldProps extends Partial<FieldProps> {
  value: string | null;
  onChange(id: string | null): void;
  /** Leaves out the option of having none. */
  isRequired?: boolean;
}

interface ClassFieldProps extends SchoolFieldProps {
  /** Returns the second line of a class's option. */
  describeClass?(classId: string): string;
}

/** Chooses a class, or adds one by name. */
export function ClassField({
  isRequired = false,
  describeClass,
  ...props
}: ClassFieldProps): ReactElement {
  const options = useClassOptions().map(option => ({
    ...option,
    description: describeClass?.(option.value),
  }));
  const member = useAppSelector(selectCurrentMember);
  const { createRecord } = useRecordActions();

  const createClass = (name: string): void => {
    const teacherIds = member.role === 'teacher' ? [member.id] : [];
    const gradeLevel = suggestGradeLevel(name);
    props.onChange(createRecord('classes', { name, gradeLevel, teacherIds }).id);
  };

  return (
    <SelectField<string | null>
      label="Class"
      options={isRequired ? options : [{ value: null, label: 'No class' }, ...options]}
      creator={{ noun: 'class', maxLength: MAX_NAME_LENGTH, onCreate: createClass }}
      {...props}
    />
  );
}

/** Chooses a subject, or adds one by name. */
export function SubjectField({ isRequired = false, ...props }: SchoolFieldProps): ReactElement {
  const options = useSubjectOptions();
  const subjects = useAppSelector(selectSubjects);
  const { createRecord } = useRecordActions();

  const createSubject = (name: string): void =>
    props.onChange(createRecord('subjects', { name, colour: suggestSubjectColor(subjects) }).id);

  return (
    <SelectField<string | null>
      label="Subject"
      options={isRequired ? options : [{ value: null, label: 'No subject' }, ...options]}
      creator={{ noun: 'subject', maxLength: MAX_NAME_LENGTH, onCreate: createSubject }}
      {...props}
    />
  );
}
