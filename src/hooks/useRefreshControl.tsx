import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { synchronize } from '../store/sync/syncActions';
import { useAppDispatch } from './useAppStore';
import { useTheme } from './useTheme';

/** Returns the `refreshControl` of a list: pulling down syncs, and also runs `onRefresh`. */
export function useRefreshControl(
  onRefresh?: () => Promise<void>,
): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await Promise.all([dispatch(synchronize()), onRefresh?.()]);
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
