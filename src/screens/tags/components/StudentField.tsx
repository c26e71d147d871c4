import union from 'lodash/union';
import type { ReactElement } from 'react';
import { SelectField } from '../../../components/forms/SelectField';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { hasSeveralBooks, isClassSet } from '../../../domain/tags/tagForm';
import type { TagForm } from '../hooks/useTagForm';

/** Not a string, so no typed name can equal it. */
const WHOLE_CLASS = Symbol('wholeClass');

type StudentChoice = string | null | typeof WHOLE_CLASS;

interface StudentFieldProps {
  form: TagForm;
  /** False for an existing tag, which names one student at most. */
  canChooseWholeClass: boolean;
}

/** Chooses the whole class or one of its students, or takes a typed name. */
export function StudentField({ form, canChooseWholeClass }: StudentFieldProps): ReactElement {
  const { values, classStudentNames, changeField } = form;
  const hasWholeClassOption =
    canChooseWholeClass && classStudentNames.length > 0 && !hasSeveralBooks(values);
  const wholeClassOption = {
    value: WHOLE_CLASS,
    label: `Whole class (${classStudentNames.length})`,
  } as const;
  const names = union(classStudentNames, values.studentName ? [values.studentName] : []);
  const isWholeClass = isClassSet(values, classStudentNames);

  const chooseStudent = (choice: StudentChoice): void => {
    changeField('isWholeClass', choice === WHOLE_CLASS);
    changeField('studentName', choice === WHOLE_CLASS ? null : choice);
  };

  return (
    <SelectField<StudentChoice>
      label="Student"
      icon={isWholeClass ? 'people-outline' : 'person-outline'}
      options={[
        { value: null, label: 'No name' },
        ...(hasWholeClassOption ? [wholeClassOption] : []),
        ...names.map(name => ({ value: name, label: name })),
      ]}
      value={isWholeClass ? WHOLE_CLASS : values.studentName}
      onChange={chooseStudent}
      creator={{ noun: 'name', maxLength: MAX_NAME_LENGTH, onCreate: chooseStudent }}
    />
  );
}
