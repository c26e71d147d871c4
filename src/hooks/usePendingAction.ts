import { useState } from 'react';
import { ApiError } from '../services/ApiError';
import { describeError } from '../services/errorMessages';
import { selectClashMessage } from '../store/selectors/timetable';
import { useAppStore } from './useAppStore';
import { usePlatform } from './useServices';
import { useToast } from './useToast';

export interface PendingAction<Arguments extends unknown[]> {
  run(...values: Arguments): Promise<void>;
  isPending: boolean;
}

/** Tracks an action that waits for the server, and shows its failure as a toast. */
export function usePendingAction<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<void>,
): PendingAction<Arguments> {
  const store = useAppStore();
  const toast = useToast();
  const { crashReporter } = usePlatform();
  const [isPending, setIsPending] = useState(false);

  const run = async (...values: Arguments): Promise<void> => {
    setIsPending(true);
    try {
      await action(...values);
    } catch (error) {
      if (error instanceof ApiError) {
        toast.showError(
          selectClashMessage(store.getState(), error.response) ?? describeError(error),
        );
      } else {
        crashReporter.recordError(error, 'pending_action');
        toast.showError(describeError(error));
      }
    } finally {
      setIsPending(false);
    }
  };

  return { run, isPending };
}
