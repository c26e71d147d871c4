import isObject from 'lodash/isObject';
import size from 'lodash/size';
import type { RootState } from '../types';
import { selectMediaFiles } from '../uploads/mediaFileList';
import { selectFailures, selectWaitingCount } from './sync';

/** The local value that holds the plan editor's unsaved edits, one entry per plan. */
export const UNSAVED_PLANS_KEY = 'unsavedPlans';

/** What exists only on this device. */
export interface UnsentWork {
  changeCount: number;
  failureCount: number;
  fileCount: number;
  unsavedPlanCount: number;
}

export function selectUnsentFileCount(state: RootState): number {
  return selectMediaFiles(state).filter(file => file.uploadState !== 'uploaded').length;
}

export function selectUnsentWork(state: RootState): UnsentWork {
  const unsavedPlans = state.localValues[UNSAVED_PLANS_KEY];
  return {
    changeCount: selectWaitingCount(state),
    failureCount: selectFailures(state).length,
    fileCount: selectUnsentFileCount(state),
    unsavedPlanCount: isObject(unsavedPlans) ? size(unsavedPlans) : 0,
  };
}
