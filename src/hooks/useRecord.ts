import { selectRecord } from '../store/selectors/records';
import type { PulledResourceName, RecordTypes } from '../types/records';
import { useAppSelector } from './useAppStore';

/** Returns undefined when `id` is empty or the record has been deleted. */
export function useRecord<R extends PulledResourceName>(
  resource: R,
  id: string | null | undefined,
): RecordTypes[R] | undefined {
  return useAppSelector(state => selectRecord(state, resource, id));
}
