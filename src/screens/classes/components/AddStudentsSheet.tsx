import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/forms/TextField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { excludeExistingNames, parseStudentNames } from '../../../domain/students';
import { formatCount } from '../../../domain/text';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { SheetForm } from './SheetForm';

const MAX_CLASS_SIZE = 200;

function findListError(newNames: string[], existingCount: number): string | undefined {
  const longName = newNames.find(name => name.length > MAX_NAME_LENGTH);
  if (longName) {
    return `“${longName.slice(0, 24)}…” is too long for a name. Put each name on its own line.`;
  }
  if (newNames.length + existingCount > MAX_CLASS_SIZE) {
    return `A class list holds up to ${MAX_CLASS_SIZE} students.`;
  }
  return undefined;
}

interface AddStudentsSheetProps {
  classId: string;
  existingNames: string[];
  isOpen: boolean;
  onClose(): void;
}

/** The text outlives the sheet, so closing it by accident loses nothing. */
export function AddStudentsSheet({
  classId,
  existingNames,
  isOpen,
  onClose,
}: AddStudentsSheetProps): ReactElement {
  const { createRecords } = useRecordActions();
  const toast = useToast();
  const [text, setText] = useState('');
  const names = parseStudentNames(text);
  const newNames = excludeExistingNames(names, existingNames);
  const skippedCount = names.length - newNames.length;
  const error = findListError(newNames, existingNames.length);

  const addStudents = (): void => {
    createRecords(
      'students',
      newNames.map(name => ({ classId, name })),
    );
    toast.showSuccess(`${formatCount(newNames.length, 'student')} added`);
    setText('');
    onClose();
  };

  return (
    <BottomSheet
      title="Add students"
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label={newNames.length > 0 ? `Add ${formatCount(newNames.length, 'student')}` : 'Add'}
          isDisabled={newNames.length === 0 || error !== undefined}
          onPress={addStudents}
        />
      }
    >
      <SheetForm>
        <TextField
          label="Names"
          placeholder="Type one name per line, or paste your class list"
          multiline
          numberOfLines={7}
          autoCapitalize="words"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          error={error}
          hint={
            skippedCount > 0
              ? `${formatCount(skippedCount, 'name is', 'names are')} already in this class.`
              : 'Classmark stores only their names.'
          }
        />
      </SheetForm>
    </BottomSheet>
  );
}
