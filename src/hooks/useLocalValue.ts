import { useCallback, useMemo } from 'react';
import type { ZodType } from 'zod';
import { localValueRemoved, localValueSet } from '../store/localValuesSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

/**
 * A value that survives a restart on this device and is erased on sign-out. It is undefined
 * until set; setting undefined removes it. `schema` must be a module-level constant.
 */
export function useLocalValue<T>(
  key: string,
  schema: ZodType<T>,
): [T | undefined, (value: T | undefined) => void] {
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector(state => state.localValues[key]);
  const value = useMemo(() => schema.safeParse(storedValue).data, [schema, storedValue]);
  const setValue = useCallback(
    (newValue: T | undefined) => {
      dispatch(
        newValue === undefined ? localValueRemoved(key) : localValueSet({ key, value: newValue }),
      );
    },
    [dispatch, key],
  );
  return [value, setValue];
}
