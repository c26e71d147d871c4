import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { NotFoundState } from '../../components/states/NotFoundState';
import { formatGrade } from '../../domain/books/grouping';
import { formatCount, joinDetails } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import { selectStudents } from '../../store/selectors/school';
import { selectBookCounts } from '../../store/selectors/usageCounts';
import type { ScreenProps } from '../../types/navigation';
import { AddStudentsSheet } from './components/AddStudentsSheet';
import { ClassForm } from './components/ClassForm';
import { ReassignSheet } from './components/ReassignSheet';
import { StudentSection } from './components/StudentSection';
import { TeacherSection } from './components/TeacherSection';
import { useGroupingDeletion } from './useGroupingDeletion';

export function ClassDetailScreen({ navigation, route }: ScreenProps<'ClassDetail'>): ReactElement {
  const { classId } = route.params;
  const classGroup = useRecord('classes', classId);
  const students = useAppSelector(selectStudents).filter(student => student.classId === classId);
  const bookCount = useAppSelector(state => selectBookCounts(state)[classId] ?? 0);
  const deletion = useGroupingDeletion('classes', navigation.goBack);
  const editSheet = useDisclosure();
  const studentsSheet = useDisclosure();

  if (!classGroup) {
    return (
      <Screen title="Class">
        <NotFoundState noun="class" />
      </Screen>
    );
  }

  const deleteClass = (): Promise<void> =>
    deletion.startDeletion(
      classGroup,
      students.length > 0
        ? `Its list of ${formatCount(students.length, 'student')} is deleted too. Tags are kept.`
        : 'It will be removed for the whole school.',
    );

  return (
    <Screen
      title="Class"
      action={{ icon: 'trash-outline', label: 'Delete class', onPress: deleteClass }}
      footer={
        <Footer>
          <Button label="Edit" variant="secondary" onPress={editSheet.open} />
          <Button label="Add students" icon="person-add-outline" onPress={studentsSheet.open} />
        </Footer>
      }
    >
      <ScrollContent>
        <Banner>
          <AppText variant="display" color="onAccent" role="heading">
            {classGroup.name}
          </AppText>
          <AppText color="onAccent">
            {joinDetails([formatGrade(classGroup.gradeLevel), formatCount(bookCount, 'book')])}
          </AppText>
        </Banner>
        <TeacherSection classGroup={classGroup} />
        <StudentSection students={students} onAddStudents={studentsSheet.open} />
      </ScrollContent>
      <BottomSheet title="Edit class" isOpen={editSheet.isOpen} onClose={editSheet.close}>
        <ClassForm classGroup={classGroup} onSaved={editSheet.close} />
      </BottomSheet>
      <AddStudentsSheet
        classId={classId}
        existingNames={students.map(({ name }) => name)}
        isOpen={studentsSheet.isOpen}
        onClose={studentsSheet.close}
      />
      <ReassignSheet deletion={deletion} />
    </Screen>
  );
}
