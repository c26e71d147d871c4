import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { describeError } from '../../services/errorMessages';
import { selectIsOnline } from '../../store/selectors/sync';
import { refreshMediaFiles } from '../../store/uploads/mediaActions';
import type { MediaFile } from '../../store/uploads/mediaFile';
import { selectMediaFiles } from '../../store/uploads/mediaFileList';

interface RecentFiles {
  files: readonly MediaFile[];
  /** True until the server has answered or failed once. */
  isLoading: boolean;
  errorMessage: string | null;
  refresh(): Promise<void>;
}

/** The list that this device keeps, refreshed whenever the screen is shown or reconnects. */
export function useRecentFiles(): RecentFiles {
  const dispatch = useAppDispatch();
  const files = useAppSelector(selectMediaFiles);
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const [result, setResult] = useState<{ errorMessage: string | null } | null>(null);

  const refresh = useCallback(
    () =>
      dispatch(refreshMediaFiles()).then(
        () => setResult({ errorMessage: null }),
        (error: unknown) => setResult({ errorMessage: describeError(error) }),
      ),
    [dispatch],
  );

  useEffect(() => {
    if (isFocused && isOnline) {
      void refresh();
    }
  }, [isFocused, isOnline, refresh]);

  return {
    files,
    isLoading: isOnline && result === null,
    // Offline, the banner already says why the list may be incomplete.
    errorMessage: isOnline && result ? result.errorMessage : null,
    refresh,
  };
}
