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

/** Returns `files` with the matching ones waiting again, unless they are already uploaded. */
export function requeueFiles(
  files: readonly MediaFile[],
  matches: (file: MediaFile) => boolean,
): MediaFile[] {
  return files.map(file =>
    matches(file) && file.uploadState !== 'uploaded'
      ? { ...file, uploadState: 'waiting', errorCode: null }
      : file,
  );
}
