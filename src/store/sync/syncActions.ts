import { selectWorkspaceId } from '../selectors/session';
import type { AppThunk } from '../types';
import { syncRequested } from './syncSlice';

/** Sends the outbox and pulls. Resolves when that attempt has ended, also if it failed. */
export function synchronize(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    new Promise(resolve => {
      if (selectWorkspaceId(getState())) {
        dispatch(syncRequested({ onSettled: resolve }));
      } else {
        resolve();
      }
    });
}
