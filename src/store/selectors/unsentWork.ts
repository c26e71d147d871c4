import type { RootState } from '../types';
import { selectMediaFiles } from '../uploads/mediaFileList';
import { selectFailures, selectWaitingCount } from './sync';

/** What exists only on this device. */
export interface UnsentWork {
  changeCount: number;
  failureCount: number;
  fileCount: number;
}

export function selectUnsentFileCount(state: RootState): number {
  return selectMediaFiles(state).filter(file => file.uploadState !== 'uploaded').length;
}

export function selectUnsentWork(state: RootState): UnsentWork {
  return {
    changeCount: selectWaitingCount(state),
    failureCount: selectFailures(state).length,
    fileCount: selectUnsentFileCount(state),
  };
}
