import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FloatingButton } from '../../../components/common/FloatingButton';
import { ContentList } from '../../../components/layout/ContentList';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { accents } from '../../../constants/theme';
import { formatGrade } from '../../../domain/books/grouping';
import { formatCount, joinDetails } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectClasses } from '../../../store/selectors/school';
import { selectBookCounts, selectStudentCounts } from '../../../store/selectors/usageCounts';
import type { ClassGroup } from '../../../types/records';
import { ClassForm } from './ClassForm';
import { GroupingCard } from './GroupingCard';

function ClassCard({ classGroup }: { classGroup: ClassGroup }): ReactElement {
  const navigation = useNavigation();
  const { id, name, gradeLevel } = classGroup;
  const studentCount = useAppSelector(state => selectStudentCounts(state)[id] ?? 0);
  const bookCount = useAppSelector(state => selectBookCounts(state)[id] ?? 0);
  return (
    <GroupingCard
      title={name}
      subtitle={joinDetails([
        formatGrade(gradeLevel),
        formatCount(studentCount, 'student'),
        formatCount(bookCount, 'book'),
      ])}
      icon="people"
      accent={accents.violet}
      onPress={() => navigation.navigate('ClassDetail', { classId: id })}
    />
  );
}

export function ClassList(): ReactElement {
  const classes = useAppSelector(selectClasses);
  const sheet = useDisclosure();
  return (
    <>
      {classes.length === 0 ? (
        <EmptyState
          icon="people"
          title="No classes yet"
          message="Classes group your books, tags and plans."
          action={{ label: 'Add class', icon: 'add', onPress: sheet.open }}
        />
      ) : (
        <>
          <ContentList
            hasFloatingButton
            data={classes}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ClassCard classGroup={item} />}
          />
          <FloatingButton label="Add class" onPress={sheet.open} />
        </>
      )}
      <BottomSheet title="New class" isOpen={sheet.isOpen} onClose={sheet.close}>
        <ClassForm onSaved={sheet.close} />
      </BottomSheet>
    </>
  );
}
