import { isAnyOf, type Action } from '@reduxjs/toolkit';
import { call, delay, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';
import { ApiError } from '../../services/ApiError';
import { postMedia } from '../../services/mediaRequests';
import { selectIsOnline } from '../selectors/sync';
import { computeBackoffMs } from '../sync/backoff';
import { networkChanged, syncSucceeded } from '../sync/syncSlice';
import type { RootState, StoreServices } from '../types';
import { FILE_MISSING_CODE, getFileReference, type MediaFile } from './mediaFile';
import { requeueFiles, selectMediaFiles, setMediaFiles, uploadRequested } from './mediaFileList';

type UploadOutcome = Pick<MediaFile, 'uploadState' | 'errorCode'>;

// Each attempt sends the whole file, so uploads back off further than edits do.
const MAX_BACKOFF_MS = 10 * 60_000;
const STORAGE_NOT_CONFIGURED_CODE = 'storage_not_configured';

const isRetryTrigger = isAnyOf(uploadRequested, networkChanged);
const isStartTrigger = isAnyOf(uploadRequested, networkChanged, syncSucceeded);

function selectNextUpload(state: RootState): MediaFile | undefined {
  const waitingFiles = selectMediaFiles(state).filter(file => file.uploadState === 'waiting');
  return selectIsOnline(state) ? waitingFiles.at(-1) : undefined;
}

function classifyError(error: ApiError): UploadOutcome {
  const isTemporary = error.isRetryable && error.code !== STORAGE_NOT_CONFIGURED_CODE;
  const uploadState = isTemporary || error.isAccessLost ? 'waiting' : 'failed';
  return { uploadState, errorCode: error.code };
}

async function attemptUpload(
  { api, platform }: StoreServices,
  file: MediaFile,
  signal: AbortSignal,
): Promise<UploadOutcome> {
  try {
    const localFile = await platform.files.findFile(getFileReference(file));
    if (!localFile) {
      return { uploadState: 'failed', errorCode: FILE_MISSING_CODE };
    }
    await postMedia(api, await platform.files.createFormData(localFile), file, signal);
    return { uploadState: 'uploaded', errorCode: null };
  } catch (error) {
    if (error instanceof ApiError) {
      return classifyError(error);
    }
    if (!signal.aborted) {
      platform.crashReporter.recordError(error, 'upload');
    }
    return { uploadState: 'failed', errorCode: 'internal_error' };
  }
}

function* uploadFile(services: StoreServices, file: MediaFile): SagaGenerator<UploadOutcome> {
  const abortController = new AbortController();
  try {
    const outcome = yield* call(attemptUpload, services, file, abortController.signal);
    const files = (yield* select(selectMediaFiles)).map(other =>
      other.id === file.id ? { ...other, ...outcome } : other,
    );
    // An uploaded cover leaves the list, and its content stays as this device's cached copy.
    const isListed = ({ kind, uploadState }: MediaFile): boolean =>
      kind !== 'cover' || uploadState !== 'uploaded';
    yield* put(setMediaFiles(files.filter(isListed)));
    return outcome;
  } finally {
    abortController.abort();
  }
}

/** The server may have been given a store since the app last ran. */
function* requeueUnstoredFiles(): SagaGenerator<void> {
  const files = yield* select(selectMediaFiles);
  const isUnstored = (file: MediaFile): boolean => file.errorCode === STORAGE_NOT_CONFIGURED_CODE;
  if (files.some(isUnstored)) {
    yield* put(setMediaFiles(requeueFiles(files, isUnstored)));
  }
}

/** Uploads the waiting files one at a time, oldest first. */
export function* runUploadLoop(services: StoreServices): SagaGenerator<void> {
  yield* call(requeueUnstoredFiles);
  let failureCount = 0;
  while (true) {
    const file = yield* select(selectNextUpload);
    if (!file) {
      yield* take<Action>(isStartTrigger);
    } else if ((yield* call(uploadFile, services, file)).uploadState === 'waiting') {
      const backoffMs = computeBackoffMs(failureCount, MAX_BACKOFF_MS);
      failureCount += 1;
      yield* race([take<Action>(isRetryTrigger), delay(backoffMs)]);
    } else {
      failureCount = 0;
    }
  }
}
