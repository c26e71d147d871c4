import { useState, type ReactElement } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { formatCount } from '../../../domain/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Student } from '../../../types/records';
import { StudentForm } from './StudentForm';

interface StudentSectionProps {
  students: readonly Student[];
  onAddStudents(): void;
}

export function StudentSection({ students, onAddStudents }: StudentSectionProps): ReactElement {
  const sheet = useDisclosure();
  const [editedStudent, setEditedStudent] = useState<Student>();

  const editStudent = (student: Student): void => {
    setEditedStudent(student);
    sheet.open();
  };

  return (
    <>
      <SectionHeader title="Students" detail={formatCount(students.length, 'student')} />
      <RowGroup>
        {students.length === 0 && (
          <ListRow
            title="Paste your class list"
            subtitle="Then print everyone's named tags in one go."
            leading={<IconTile icon="clipboard" />}
            onPress={onAddStudents}
          />
        )}
        {students.map(student => (
          <ListRow key={student.id} title={student.name} onPress={() => editStudent(student)} />
        ))}
      </RowGroup>
      <BottomSheet title="Edit student" isOpen={sheet.isOpen} onClose={sheet.close}>
        {editedStudent && <StudentForm student={editedStudent} onDone={sheet.close} />}
      </BottomSheet>
    </>
  );
}
