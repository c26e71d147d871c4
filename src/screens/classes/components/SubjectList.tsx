import { useRef, useState, type ReactElement } from 'react';
import { FloatingButton } from '../../../components/common/FloatingButton';
import { ContentList } from '../../../components/layout/ContentList';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { formatCount } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectSubjects } from '../../../store/selectors/school';
import { selectBookCounts } from '../../../store/selectors/usageCounts';
import type { Subject } from '../../../types/records';
import { useGroupingDeletion } from '../useGroupingDeletion';
import { GroupingCard } from './GroupingCard';
import { ReassignSheet } from './ReassignSheet';
import { SubjectForm } from './SubjectForm';

export function SubjectList(): ReactElement {
  const subjects = useAppSelector(selectSubjects);
  const bookCounts = useAppSelector(selectBookCounts);
  const deletion = useGroupingDeletion('subjects');
  const sheet = useDisclosure();
  const [editedSubject, setEditedSubject] = useState<Subject>();
  const isDeletionRequested = useRef(false);

  const openForm = (subject?: Subject): void => {
    setEditedSubject(subject);
    sheet.open();
  };
  const requestDeletion = (): void => {
    isDeletionRequested.current = true;
    sheet.close();
  };
  const startRequestedDeletion = (): void => {
    if (isDeletionRequested.current && editedSubject) {
      void deletion.startDeletion(editedSubject, 'It will be removed for the whole school.');
    }
    isDeletionRequested.current = false;
  };

  return (
    <>
      {subjects.length === 0 ? (
        <EmptyState
          icon="color-palette"
          title="No subjects yet"
          message="Each subject gives its books, plans and lessons a colour."
          action={{ label: 'Add subject', icon: 'add', onPress: () => openForm() }}
        />
      ) : (
        <>
          <ContentList
            hasFloatingButton
            data={subjects}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <GroupingCard
                title={item.name}
                subtitle={formatCount(bookCounts[item.id] ?? 0, 'book')}
                icon="bookmark"
                accent={item.colour}
                onPress={() => openForm(item)}
              />
            )}
          />
          <FloatingButton label="Add subject" onPress={() => openForm()} />
        </>
      )}
      <BottomSheet
        title={editedSubject ? 'Edit subject' : 'New subject'}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onClosed={startRequestedDeletion}
      >
        <SubjectForm subject={editedSubject} onSaved={sheet.close} onDelete={requestDeletion} />
      </BottomSheet>
      <ReassignSheet deletion={deletion} />
    </>
  );
}
