import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import type { ModalControls } from '../../../components/overlays/AppModal';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { joinDetails } from '../../../domain/text';
import { formatSlotStart } from '../../../domain/timetable/wording';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectClasses } from '../../../store/selectors/school';
import { selectLessonsBySlotId } from '../../../store/selectors/timetable';
import type { RootStackParamList } from '../../../types/navigation';
import type { ClassGroup, TimeSlot } from '../../../types/records';
import { IconTile } from '../../../components/common/IconTile';
import { accents } from '../../../constants/theme';

type EditorParams = RootStackParamList['EntryEditor'];

/** What every class is doing in one period. */
export function SlotLessonsSheet({
  slot,
  ...controls
}: ModalControls & { slot: TimeSlot }): ReactElement {
  const navigation = useNavigation();
  const classes = useAppSelector(selectClasses);
  const lessons = useFocusedSelector(selectLessonsBySlotId)[slot.id] ?? [];
  const chosenParams = useRef<EditorParams | null>(null);

  const chooseEntry = (params: Omit<EditorParams, 'slotId'>): void => {
    chosenParams.current = { ...params, slotId: slot.id };
    controls.onClose();
  };
  const openChosenEntry = (): void => {
    if (chosenParams.current) {
      navigation.navigate('EntryEditor', chosenParams.current);
    }
    chosenParams.current = null;
  };
  const renderClass = ({ id, name }: ClassGroup): ReactElement => {
    const lesson = lessons.find(({ entry }) => entry.classId === id);
    return lesson ? (
      <ListRow
        key={id}
        title={`${name} · ${lesson.subjectName}`}
        subtitle={joinDetails([lesson.teacherName, lesson.entry.room])}
        leading={<IconTile icon="book" accent={lesson.subjectColor} />}
        onPress={() => chooseEntry({ entryId: lesson.entry.id })}
      />
    ) : (
      <ListRow
        key={id}
        title={name}
        subtitle="Free"
        leading={<IconTile icon="add" accent={accents.neutral} />}
        onPress={() => chooseEntry({ classId: id })}
      />
    );
  };

  return (
    <BottomSheet
      {...controls}
      title={formatSlotStart(slot)}
      onClosed={openChosenEntry}
      footer={
        <Button variant="tinted" icon="add" label="Add a lesson" onPress={() => chooseEntry({})} />
      }
    >
      <ScrollView>{classes.map(renderClass)}</ScrollView>
    </BottomSheet>
  );
}
