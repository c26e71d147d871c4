import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';
import type { RootState } from '../store/types';
import { useAppStore } from './useAppStore';

/**
 * Like `useAppSelector`, but unsubscribed while another screen covers this one. `selector` must be
 * memoised. `freezeOnBlur` is no substitute: on Fabric it skips the screen beneath the focused one.
 */
export function useFocusedSelector<T>(selector: (state: RootState) => T): T {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : noop),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
