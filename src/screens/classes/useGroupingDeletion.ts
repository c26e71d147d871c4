import { useState } from 'react';
import { z } from 'zod';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useApi } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { hasErrorCode } from '../../services/ApiError';
import { describeError } from '../../services/errorMessages';
import { requestDeletion } from '../../services/syncRequests';
import { selectIsOnline } from '../../store/selectors/sync';
import { selectUsageCounts, type UsageCounts } from '../../store/selectors/usageCounts';
import { synchronize } from '../../store/sync/syncActions';
import type { ClassGroup, Subject } from '../../types/records';

export type GroupingResource = 'classes' | 'subjects';

export interface GroupingDeletion {
  resource: GroupingResource;
  /** The record that is in use, while the user chooses where its contents go. */
  reassignment: { record: ClassGroup | Subject; usage: UsageCounts } | null;
  isReassignmentOpen: boolean;
  closeReassignment(): void;
  startDeletion(record: ClassGroup | Subject, consequence: string): Promise<void>;
  /** Rejects with an `ApiError` when the server refuses. */
  deleteOnServer(record: ClassGroup | Subject, reassignTo?: string): Promise<void>;
}

const usageCountsSchema = z.object({
  bookCount: z.number(),
  planCount: z.number(),
  entryCount: z.number(),
});

/** Deletes a class or a subject, offering to reassign what still uses it. */
export function useGroupingDeletion(
  resource: GroupingResource,
  onDeleted?: () => void,
): GroupingDeletion {
  const api = useApi();
  const store = useAppStore();
  const confirm = useConfirm();
  const toast = useToast();
  const { deleteRecords } = useRecordActions();
  const [reassignment, setReassignment] = useState<GroupingDeletion['reassignment']>(null);
  const [isReassignmentOpen, setIsReassignmentOpen] = useState(false);

  const offerReassignment = (record: ClassGroup | Subject, usage: UsageCounts): void => {
    setReassignment({ record, usage });
    setIsReassignmentOpen(true);
  };

  const finishDeletion = (record: ClassGroup | Subject): void => {
    // Repeating the deletion through the outbox removes the record from this device at once.
    deleteRecords(resource, [record]);
    toast.showSuccess(`${record.name} deleted`);
    setIsReassignmentOpen(false);
    onDeleted?.();
  };

  const deleteOnServer: GroupingDeletion['deleteOnServer'] = async (record, reassignTo) => {
    // Waiting edits may create either record, or more books that refer to this one.
    await store.dispatch(synchronize());
    await requestDeletion(api, resource, record.id, reassignTo ? { reassignTo } : undefined);
    finishDeletion(record);
  };

  const startDeletion: GroupingDeletion['startDeletion'] = async (record, consequence) => {
    const usage = selectUsageCounts(store.getState(), record.id);
    if (usage.bookCount + usage.planCount + usage.entryCount > 0) {
      offerReassignment(record, usage);
      return;
    }
    const title = `Delete ${record.name}?`;
    const options = { title, message: consequence, confirmLabel: 'Delete', isDestructive: true };
    if (!(await confirm(options))) {
      return;
    }
    if (!selectIsOnline(store.getState())) {
      finishDeletion(record);
      return;
    }
    try {
      await deleteOnServer(record);
    } catch (error) {
      if (hasErrorCode(error, 'in_use')) {
        offerReassignment(record, usageCountsSchema.parse(error.response.conflict));
      } else {
        toast.showError(describeError(error));
      }
    }
  };

  return {
    resource,
    reassignment,
    isReassignmentOpen,
    closeReassignment: () => setIsReassignmentOpen(false),
    startDeletion,
    deleteOnServer,
  };
}
