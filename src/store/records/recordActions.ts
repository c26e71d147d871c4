/** Every edit of a record. Each takes effect on the device at once, and is sent when possible. */

import { v4 as createUuid } from 'uuid';
import type {
  Book,
  PulledResourceName,
  RecordTypes,
  RecordValues,
  UsageEvent,
} from '../../types/records';
import { pickChangedValues } from '../../utils/pickChangedValues';
import type { Change, Operation } from '../outbox/mutation';
import { mutationsEnqueued } from '../outbox/outboxSlice';
import { selectRecord, selectServerTable } from '../selectors/records';
import { selectWorkspace } from '../selectors/session';
import type { AppThunk, RootState } from '../types';
import { buildRecord, type CreatableResourceName, type NewRecordValues } from './buildRecord';
import { findRecord, isPulledResource } from './table';

export type NewRecord<R extends CreatableResourceName> = NewRecordValues[R] & { id?: string };

export interface RecordUpdate<R extends PulledResourceName> {
  record: RecordTypes[R];
  changes: Partial<RecordValues<R>>;
}

function findServerUpdatedAt(state: RootState, { resource, record }: Change): string | undefined {
  if (!isPulledResource(resource)) {
    return undefined;
  }
  return findRecord<{ updatedAt: string }>(selectServerTable(state, resource), record.id)
    ?.updatedAt;
}

export function enqueueChanges(changes: readonly Change[]): AppThunk {
  return (dispatch, getState) => {
    if (changes.length === 0) {
      return;
    }
    const state = getState();
    const firstSequence = (state.outbox.mutations.at(-1)?.sequence ?? 0) + 1;
    const editedAt = Date.now();
    const mutations = changes.map((change, index) => ({
      ...change,
      id: createUuid(),
      sequence: firstSequence + index,
      editedAt,
      baseUpdatedAt: findServerUpdatedAt(state, change),
    }));
    dispatch(mutationsEnqueued(mutations));
  };
}

export function createRecords<R extends CreatableResourceName>(
  resource: R,
  valuesList: readonly NewRecord<R>[],
): AppThunk<RecordTypes[R][]> {
  return (dispatch, getState) => {
    const { userId, schoolId } = selectWorkspace(getState());
    const now = new Date().toISOString();
    const metadata = { schoolId, revision: 0, createdAt: now, updatedAt: now };
    const records = valuesList.map(values =>
      buildRecord(resource, { ...values, ...metadata, id: values.id ?? createUuid() }, userId),
    );
    const operation: Operation = { kind: 'create' };
    dispatch(enqueueChanges(records.map(record => ({ resource, record, operation }))));
    return records;
  };
}

export function createRecord<R extends CreatableResourceName>(
  resource: R,
  values: NewRecord<R>,
): AppThunk<RecordTypes[R]> {
  return dispatch => {
    const [record] = dispatch(createRecords(resource, [values]));
    if (!record) {
      throw new Error(`createRecords returned no record for resource ${resource}`);
    }
    return record;
  };
}

export function updateRecords<R extends PulledResourceName>(
  resource: R,
  updates: readonly RecordUpdate<R>[],
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const changes = updates.flatMap((update): Change[] => {
      // An edit of a record that was just deleted is still sent: its rejection keeps the content.
      const current = selectRecord(state, resource, update.record.id) ?? update.record;
      const changedValues = pickChangedValues<RecordValues<R>>(current, update.changes);
      const changedFields = Object.keys(changedValues);
      const record = { ...current, ...changedValues };
      return changedFields.length > 0
        ? [{ resource, record, operation: { kind: 'update', changedFields } }]
        : [];
    });
    dispatch(enqueueChanges(changes));
  };
}

export function updateRecord<R extends PulledResourceName>(
  resource: R,
  record: RecordTypes[R],
  changes: Partial<RecordValues<R>>,
): AppThunk {
  return updateRecords(resource, [{ record, changes }]);
}

export function deleteRecords<R extends PulledResourceName>(
  resource: R,
  records: readonly RecordTypes[R][],
): AppThunk {
  const operation: Operation = { kind: 'delete' };
  return enqueueChanges(records.map(record => ({ resource, record, operation })));
}

/** Sends a difference instead of a count, so that copies added on two devices both count. */
export function adjustBookCopies(book: Book, delta: number): AppThunk {
  return enqueueChanges([
    { resource: 'books', record: book, operation: { kind: 'adjustCopies', delta } },
  ]);
}

export function recordUsageEvent(type: UsageEvent['type'], labelCount?: number): AppThunk {
  return (dispatch, getState) => {
    const at = new Date(Date.now() + getState().sync.clockOffsetMs).toISOString();
    dispatch(createRecord('events', { type, at, labelCount: labelCount ?? null }));
  };
}
