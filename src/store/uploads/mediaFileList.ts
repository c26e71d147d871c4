/** The list is a local value, so it survives a restart and is erased with the account. */

import { createAction, createSelector, type Action } from '@reduxjs/toolkit';
import { localValueSet } from '../localValuesSlice';
import type { RootState } from '../types';
import { mediaFileSchema, type MediaFile } from './mediaFile';

const LOCAL_VALUE_KEY = 'mediaFiles';

const mediaFilesSchema = mediaFileSchema.array().catch([]);

/** Wakes the upload loop, also during its backoff. */
export const uploadRequested = createAction('uploads/requested');

/** Newest first. */
export const selectMediaFiles = createSelector(
  (state: RootState) => state.localValues[LOCAL_VALUE_KEY],
  (value): readonly MediaFile[] => mediaFilesSchema.parse(value),
);

export function setMediaFiles(files: readonly MediaFile[]): Action {
  return localValueSet({ key: LOCAL_VALUE_KEY, value: files });
}

export function replaceFile(files: readonly MediaFile[], file: MediaFile): MediaFile[] {
  return files.map(other => (other.id === file.id ? file : other));
}
