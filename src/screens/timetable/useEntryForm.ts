import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import {
  assignmentSchema,
  type Assignment,
  type AssignmentInput,
} from '../../domain/timetable/assignmentSchema';
import {
  describeClash,
  findClash,
  findLessonInSameRoom,
  type Clash,
} from '../../domain/timetable/clashes';
import type { Lesson } from '../../domain/timetable/types';
import { formatLessonTitle } from '../../domain/timetable/wording';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { selectLessonsBySlotId } from '../../store/selectors/timetable';
import type { RootStackParamList } from '../../types/navigation';
import type { TimetableEntry } from '../../types/records';
import { pickChangedValues } from '../../utils/pickChangedValues';

interface EntryForm {
  control: Control<AssignmentInput, unknown, Assignment>;
  slotId: string;
  setSlotId(slotId: string): void;
  concurrentLessons: Lesson[];
  findClashInSlot(slotId: string): Clash | null;
  clashMessage: string | null;
  roomWarning: string | null;
  saveEntry(): void;
  removeEntry(): void;
}

/** `initialEntry` is the entry as it was when the form opened, or undefined for a new one. */
export function useEntryForm(
  params: RootStackParamList['EntryEditor'],
  initialEntry: TimetableEntry | undefined,
): EntryForm {
  const navigation = useNavigation();
  const toast = useToast();
  const { createRecord, updateRecord, deleteRecords } = useRecordActions();
  const lessonsBySlotId = useAppSelector(selectLessonsBySlotId);
  const [slotId, setSlotId] = useState(params.slotId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: {
      classId: initialEntry?.classId ?? params.classId ?? null,
      subjectId: initialEntry?.subjectId ?? null,
      teacherId: initialEntry?.teacherId ?? params.teacherId ?? null,
      room: initialEntry?.room ?? '',
    },
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty || slotId !== params.slotId);
  // The form stays on screen during the transition, and must not clash with what it just saved.
  const [entryId, setEntryId] = useState(initialEntry?.id);
  // Validation is asynchronous, so a second tap on Save can arrive before the next render.
  const isClosing = useRef(false);

  const draft = { ...useWatch({ control }), id: entryId, slotId };
  const concurrentLessons = (lessonsBySlotId[slotId] ?? []).filter(
    ({ entry }) => entry.id !== entryId,
  );
  const findClashInSlot = (id: string): Clash | null =>
    findClash(lessonsBySlotId[id] ?? [], { ...draft, slotId: id });
  const clash = findClashInSlot(slotId);
  const clashMessage = clash && describeClash(clash.kind, clash.lesson);
  const roomLesson = findLessonInSameRoom(concurrentLessons, draft);

  const closeForm = (): void => {
    isClosing.current = true;
    allowLeaving();
    navigation.goBack();
  };
  const saveEntry = handleSubmit(assignment => {
    if (isClosing.current) {
      return;
    }
    if (clashMessage) {
      toast.showError(`Not saved. ${clashMessage}`);
      return;
    }
    const values = { ...assignment, slotId };
    if (initialEntry) {
      updateRecord('entries', initialEntry, pickChangedValues(initialEntry, values));
    } else {
      setEntryId(createRecord('entries', values).id);
    }
    toast.showSuccess('Lesson saved');
    closeForm();
  });
  const removeEntry = (): void => {
    if (initialEntry) {
      deleteRecords('entries', [initialEntry]);
      const restoreEntry = (): void =>
        void createRecord('entries', { ...initialEntry, id: undefined });
      toast.showSuccess('Lesson removed', { label: 'Undo', onPress: restoreEntry });
    }
    closeForm();
  };

  return {
    control,
    slotId,
    setSlotId,
    concurrentLessons,
    findClashInSlot,
    clashMessage,
    roomWarning: roomLesson ? `${formatLessonTitle(roomLesson)} is also in this room then.` : null,
    saveEntry,
    removeEntry,
  };
}
