import { enqueueChanges } from '../records/recordActions';
import type { AppThunk } from '../types';
import type { FailedMutation } from './mutation';
import { failureDiscarded } from './outboxSlice';

/** Queues the failed change as a new edit, which is later than the one that superseded it. */
export function retryFailure({ id, resource, record, operation }: FailedMutation): AppThunk {
  return dispatch => {
    dispatch(enqueueChanges([{ resource, record, operation }]));
    dispatch(failureDiscarded(id));
  };
}
