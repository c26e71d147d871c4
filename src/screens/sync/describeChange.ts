import { formatCount } from '../../domain/text';
import type { Change, FailedMutation } from '../../store/outbox/mutation';
import { isPulledResource } from '../../store/records/table';
import { selectRecord } from '../../store/selectors/records';
import type { RootState } from '../../store/types';
import type { RecordTypes, ResourceName } from '../../types/records';
import { FIELD_FORMATS, formatField } from './fieldFormats';
import { RESOURCE_LABELS } from './recordNames';

const EMPTY_VALUE = '(empty)';

export interface FieldChange {
  label: string;
  value: string;
  /** The value that superseded it. */
  keptValue?: string;
}

/** Returns a phrase such as "New book" or "2 copies added". */
export function describeOperation({ resource, operation }: Change): string {
  const { noun } = RESOURCE_LABELS[resource];
  switch (operation.kind) {
    case 'create':
      return `New ${noun}`;
    case 'update':
      return `Edited ${noun}`;
    case 'delete':
      return `Deleted ${noun}`;
    case 'adjustCopies': {
      const copies = formatCount(Math.abs(operation.delta), 'copy', 'copies');
      return `${copies} ${operation.delta > 0 ? 'added' : 'removed'}`;
    }
  }
}

export function selectCurrentRecord(
  state: RootState,
  { resource, record }: Change,
): RecordTypes[ResourceName] | undefined {
  return isPulledResource(resource) ? selectRecord(state, resource, record.id) : undefined;
}

/** Lists what the user entered: the filled fields of a new record, or the fields of an edit. */
export function listFieldChanges(state: RootState, failure: FailedMutation): FieldChange[] {
  const { operation, record, error } = failure;
  const keptRecord = error.code === 'superseded' ? selectCurrentRecord(state, failure) : undefined;

  return Object.entries(FIELD_FORMATS).flatMap(([field, { label }]) => {
    const value = formatField(state, record, field);
    const isEntered =
      operation.kind === 'update'
        ? operation.changedFields.includes(field)
        : operation.kind === 'create' && value !== '';
    if (!isEntered) {
      return [];
    }
    const keptValue = keptRecord && (formatField(state, keptRecord, field) || EMPTY_VALUE);
    return [{ label, value: value || EMPTY_VALUE, keptValue }];
  });
}
