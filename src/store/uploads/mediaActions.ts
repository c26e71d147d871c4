import differenceBy from 'lodash/differenceBy';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../../platform/FileStorage';
import { buildDownloadRequest } from '../../services/apiClient';
import { fetchRecentPdfs } from '../../services/mediaRequests';
import { selectWorkspace, selectWorkspaceId } from '../selectors/session';
import type { AppThunk } from '../types';
import { getFileReference, type MediaFile } from './mediaFile';
import { requeueFiles, selectMediaFiles, setMediaFiles, uploadRequested } from './mediaFileList';

export const MAX_RECENT_FILE_COUNT = 100;

function isUploaded(file: MediaFile): boolean {
  return file.uploadState === 'uploaded';
}

/** Keeps the newest files and all that are not uploaded, and deletes the others' content. */
function replaceMediaFiles(files: readonly MediaFile[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const keptFiles = orderBy(files, file => Date.parse(file.createdAt), 'desc').filter(
      (file, index) => index < MAX_RECENT_FILE_COUNT || !isUploaded(file),
    );
    const removedFiles = differenceBy(selectMediaFiles(getState()), keptFiles, 'id');
    dispatch(setMediaFiles(keptFiles));
    await Promise.all(removedFiles.map(file => platform.files.deleteFile(file.id)));
  };
}

/**
 * Copies a temporary file into the app's storage and queues its upload. Works offline.
 * Rejects and keeps nothing if `signal` is aborted by the end of the copy.
 */
export function addMediaFile(
  source: LocalFile,
  description: Pick<MediaFile, 'kind' | 'isLandscape'>,
  signal?: AbortSignal,
): AppThunk<Promise<{ mediaId: string; localFile: LocalFile }>> {
  return async (dispatch, getState, { platform }) => {
    const file: MediaFile = {
      ...description,
      id: createUuid(),
      fileName: source.name,
      mimeType: source.mimeType,
      sizeBytes: source.sizeBytes,
      ownerId: selectWorkspace(getState()).userId,
      createdAt: new Date().toISOString(),
      uploadState: 'waiting',
      errorCode: null,
    };
    const { key, name } = getFileReference(file);
    const localFile = await platform.files.storeFile({ ...source, name }, key);
    if (signal?.aborted) {
      await platform.files.deleteFile(key);
      throw new Error(`signal was aborted before media file ${file.id} was added`);
    }
    await dispatch(replaceMediaFiles([file, ...selectMediaFiles(getState())]));
    dispatch(uploadRequested());
    return { mediaId: file.id, localFile };
  };
}

/** Adds the PDFs of other devices, and removes those that the server no longer lists. */
export function refreshMediaFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const workspaceId = selectWorkspaceId(getState());
    // An upload that ends during the request can be absent from the response.
    const uploadedFiles = selectMediaFiles(getState()).filter(isUploaded);
    const records = await fetchRecentPdfs(api, MAX_RECENT_FILE_COUNT);
    if (selectWorkspaceId(getState()) !== workspaceId) {
      return;
    }
    const serverFiles = records.map((record): MediaFile => ({
      ...record,
      uploadState: 'uploaded',
      errorCode: null,
    }));
    const expiredFiles = differenceBy(uploadedFiles, serverFiles, 'id');
    const localFiles = differenceBy(selectMediaFiles(getState()), expiredFiles, 'id');
    // The local entry wins, because its `fileName` locates the content on this device.
    await dispatch(replaceMediaFiles(unionBy(localFiles, serverFiles, 'id')));
  };
}

/** Resolves with the copy on this device, which it downloads first if there is none. */
export function openMediaFile(file: MediaFile): AppThunk<Promise<LocalFile>> {
  return async (_dispatch, _getState, { api, platform: { files } }) => {
    const reference = getFileReference(file);
    const localFile = await files.findFile(reference);
    return (
      localFile ?? files.downloadFile(reference, buildDownloadRequest(api, `/media/${file.id}`))
    );
  };
}

export function retryUpload(mediaId: string): AppThunk {
  return (dispatch, getState) => {
    const files = selectMediaFiles(getState());
    dispatch(setMediaFiles(requeueFiles(files, file => file.id === mediaId)));
    dispatch(uploadRequested());
  };
}

/** Deletes a file that is not uploaded. */
export function discardMediaFile(mediaId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(replaceMediaFiles(selectMediaFiles(getState()).filter(({ id }) => id !== mediaId)));
}
