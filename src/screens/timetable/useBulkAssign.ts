import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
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
import { selectLessons } from '../../store/selectors/timetable';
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
  const entriesById = new Map(useAppSelector(selectLessons).map(({ entry }) => [entry.id, entry]));
  const [createdIds, setCreatedIds] = useState<string[]>([]);
  const addedEntries = createdIds.flatMap(id => entriesById.get(id) ?? []);
  const { control, handleSubmit, watch } = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: {
      classId: classId ?? null,
      subjectId: null,
      teacherId: teacherId ?? null,
      room: '',
    },
  });
  const draft = watch();

  const addEntry = (slotId: string, assignment: Assignment): void => {
    const values = { ...assignment, slotId };
    // Validation is asynchronous, so a second tap can arrive before the first has rendered.
    const clash = findClash(selectLessons(store.getState()), values);
    if (clash) {
      toast.showError(describeClash(clash.kind, clash.lesson));
      return;
    }
    const { id } = createRecord('entries', values);
    setCreatedIds(ids => [...ids, id]);
    haptics.trigger('success');
  };
  const togglePeriod = (slotId: string): void => {
    const added = addedEntries.find(
      entry => entry.slotId === slotId && entry.classId === draft.classId,
    );
    if (added) {
      deleteRecords('entries', [added]);
    } else {
      void handleSubmit(assignment => addEntry(slotId, assignment))();
    }
  };

  return {
    control,
    draft,
    addedIds: addedEntries.map(({ id }) => id),
    togglePeriod,
    undoLastEntry: () => deleteRecords('entries', addedEntries.slice(-1)),
  };
}
