import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useCallback, useRef } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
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
import { selectRecord } from '../../store/selectors/records';
import { selectLessonsBySlotId } from '../../store/selectors/timetable';
import type { RootState } from '../../store/types';
import type { RootStackParamList } from '../../types/navigation';
import type { TimetableEntry } from '../../types/records';

interface BulkAssign {
  control: Control<AssignmentInput, unknown, Assignment>;
  draft: AssignmentInput;
  /** The entries added on this screen that still exist, oldest first. */
  addedEntries: Pick<TimetableEntry, 'id' | 'slotId'>[];
  /** Fills a free period, or empties one that was filled on this screen. */
  togglePeriod(slotId: string): void;
  undoLastEntry(): void;
}

function selectExistingEntries(state: RootState, ids: readonly string[]): TimetableEntry[] {
  return ids.flatMap(id => selectRecord(state, 'entries', id) ?? []);
}

export function useBulkAssign({
  classId,
  teacherId,
}: RootStackParamList['BulkAssign']): BulkAssign {
  const store = useAppStore();
  const toast = useToast();
  const { haptics } = usePlatform();
  const { createRecord, deleteRecords } = useRecordActions();
  const createdIds = useRef<string[]>([]);
  // Without their revisions, so that the server's reply does not render the screen again.
  const addedEntries = useAppSelector(
    state =>
      selectExistingEntries(state, createdIds.current).map(({ id, slotId }) => ({ id, slotId })),
    isEqual,
  );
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
        // The id is listed first, because creating the record runs the selector of `addedEntries`.
        const id = createUuid();
        createdIds.current.push(id);
        createRecord('entries', { ...assignment, id, slotId });
        haptics.trigger('success');
      }
    },
    [createRecord, deleteRecords, getValues, haptics, store, toast, trigger],
  );

  const undoLastEntry = (): void =>
    deleteRecords('entries', selectExistingEntries(store.getState(), createdIds.current).slice(-1));

  return { control, draft: watch(), addedEntries, togglePeriod, undoLastEntry };
}
