import { useMemo } from 'react';
import type { CreatableResourceName } from '../store/records/buildRecord';
import * as actions from '../store/records/recordActions';
import type { NewRecord, RecordUpdate } from '../store/records/recordActions';
import type {
  Book,
  PulledResourceName,
  RecordTypes,
  RecordValues,
  UsageEvent,
} from '../types/records';
import { useAppDispatch } from './useAppStore';

interface RecordActions {
  createRecord<R extends CreatableResourceName>(resource: R, values: NewRecord<R>): RecordTypes[R];
  createRecords<R extends CreatableResourceName>(
    resource: R,
    valuesList: readonly NewRecord<R>[],
  ): RecordTypes[R][];
  updateRecord<R extends PulledResourceName>(
    resource: R,
    record: RecordTypes[R],
    changes: Partial<RecordValues<R>>,
  ): void;
  updateRecords<R extends PulledResourceName>(
    resource: R,
    updates: readonly RecordUpdate<R>[],
  ): void;
  deleteRecords<R extends PulledResourceName>(
    resource: R,
    records: readonly RecordTypes[R][],
  ): void;
  adjustBookCopies(book: Book, delta: number): void;
  recordUsageEvent(type: UsageEvent['type'], labelCount?: number): void;
}

/** Edits that take effect at once, offline too. */
export function useRecordActions(): RecordActions {
  const dispatch = useAppDispatch();
  return useMemo<RecordActions>(
    () => ({
      createRecord: (resource, values) => dispatch(actions.createRecord(resource, values)),
      createRecords: (resource, values) => dispatch(actions.createRecords(resource, values)),
      updateRecord: (resource, record, changes) =>
        dispatch(actions.updateRecord(resource, record, changes)),
      updateRecords: (resource, updates) => dispatch(actions.updateRecords(resource, updates)),
      deleteRecords: (resource, records) => dispatch(actions.deleteRecords(resource, records)),
      adjustBookCopies: (book, delta) => dispatch(actions.adjustBookCopies(book, delta)),
      recordUsageEvent: (type, labelCount) => dispatch(actions.recordUsageEvent(type, labelCount)),
    }),
    [dispatch],
  );
}
