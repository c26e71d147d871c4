import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { TextButton } from '../../../components/common/TextButton';
import { TextField } from '../../../components/forms/TextField';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import type { Student } from '../../../types/records';
import { SheetForm } from './SheetForm';

interface StudentFormProps {
  student: Student;
  onDone(): void;
}

export function StudentForm({ student, onDone }: StudentFormProps): ReactElement {
  const { createRecord, updateRecord, deleteRecords } = useRecordActions();
  const toast = useToast();
  const [name, setName] = useState(student.name);
  const isBlank = name.trim() === '';

  const saveStudent = (): void => {
    updateRecord('students', student, { name: name.trim() });
    onDone();
  };
  const removeStudent = (): void => {
    deleteRecords('students', [student]);
    toast.showSuccess(`${student.name} removed`, {
      label: 'Undo',
      onPress: () => createRecord('students', { classId: student.classId, name: student.name }),
    });
    onDone();
  };

  return (
    <SheetForm>
      <TextField
        label="Student name"
        value={name}
        onChangeText={setName}
        error={isBlank ? 'Give the student a name.' : undefined}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label="Save name" isDisabled={isBlank} onPress={saveStudent} />
      <TextButton label="Remove from class" color="errorText" onPress={removeStudent} />
    </SheetForm>
  );
}
