import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useRef } from 'react';
import { useForm, type Control } from 'react-hook-form';
import {
  assignmentSchema,
  type Assignment,
  type AssignmentInput,
} from '../../domain/timetable/assignmentSchema';
import { describeClash, findClash } from '../../domain/timetable/clashes';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useRecordActions } from '../../hooks/useRecordActions';
import { usePlatform } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectLessons, selectLessonsBySlotId } from '../../store/selectors/timetable';
import type { RootStackParamList } from '../../types/navigation';

interface BulkAssign {
  control: Control<AssignmentInput, unknown, Assignment>;
  draft: AssignmentInput;
  /** The entries added on this screen that still exist, oldest first. */
  addedIds: string[];
  /** Fills a free period, or empties one that was filled on this screen. */
  togglePeriod(slotId: string): void;
  undoLastEntry(): void;
}

export function useBulkAssign({
  classId,
  teacherId,
}: RootStackParamList['BulkAssign']): BulkAssign {
  const store = useAppStore();
  const toast = useToast();
  const { haptics } = usePlatform();
  const { createRecord, deleteRecords } = useRecordActions();
  const lessons = useAppSelector(selectLessons);
  const createdIds = useRef<string[]>([]);
  const { control, getValues, trigger, watch } = useForm({
    resolver: zodResolver(assignmentSchema),
    mode: 'onChange',
    defaultValues: {
      classId: classId ?? null,
      subjectId: null,
      teacherId: teacherId ?? null,
      room: '',
    },
  });

  // Reads the form and the store when called, so that it keeps its identity for the memoised cells.
  const togglePeriod = useCallback(
    (slotId: string): void => {
      const assignment = assignmentSchema.safeParse(getValues()).data;
      if (!assignment) {
        void trigger();
        return;
      }
      const slotLessons = selectLessonsBySlotId(store.getState())[slotId] ?? [];
      const classEntry = slotLessons.find(
        ({ entry }) => entry.classId === assignment.classId,
      )?.entry;
      const clash = findClash(slotLessons, { ...assignment, slotId });
      if (classEntry && createdIds.current.includes(classEntry.id)) {
        deleteRecords('entries', [classEntry]);
      } else if (clash) {
        toast.showError(describeClash(clash.kind, clash.lesson));
      } else {
        const { id } = createRecord('entries', { ...assignment, slotId });
        createdIds.current.push(id);
        haptics.trigger('success');
      }
    },
    [createRecord, deleteRecords, getValues, haptics, store, toast, trigger],
  );

  const entriesById = new Map(lessons.map(({ entry }) => [entry.id, entry]));
  const addedEntries = createdIds.current.flatMap(id => entriesById.get(id) ?? []);
  return {
    control,
    draft: watch(),
    addedIds: addedEntries.map(({ id }) => id),
    togglePeriod,
    undoLastEntry: () => deleteRecords('entries', addedEntries.slice(-1)),
  };
}
