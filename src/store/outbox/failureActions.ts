import { enqueueChanges } from '../records/recordActions';
import type { AppThunk } from '../types';
import type { FailedMutation } from './mutation';
import { failuresDiscarded } from './outboxSlice';

/** Queues each failed change as a new edit, which is later than the one that superseded it. */
export function retryFailures(failures: readonly FailedMutation[]): AppThunk {
  return dispatch => {
    const changes = failures.map(({ resource, record, operation }) => ({
      resource,
      record,
      operation,
    }));
    dispatch(enqueueChanges(changes));
    dispatch(failuresDiscarded(failures.map(failure => failure.id)));
  };
}
