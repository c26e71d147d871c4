import type { FileStorage, LocalFile } from '../platform/FileStorage';
import type { ImportOptions, ImportReport } from '../types/catalogue';
import { buildDownloadRequest, type ApiClient } from './apiClient';

// Covers the upload of the largest file on a slow connection, and its processing.
const IMPORT_TIMEOUT_MS = 15 * 60_000;
// One key for every export, so that each replaces the last on the device.
const EXPORT_FILE_KEY = 'library-export';

interface ImportRequest {
  file: LocalFile;
  options: ImportOptions;
  isDryRun: boolean;
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onUploadProgress(progress: number): void;
}

export async function requestBookImport(
  api: ApiClient,
  files: FileStorage,
  { file, options, isDryRun, signal, onUploadProgress }: ImportRequest,
): Promise<ImportReport> {
  const body = await files.createFormData(file);
  for (const [name, value] of Object.entries({ ...options, dryRun: isDryRun })) {
    [value ?? []].flat().forEach(part => body.append(name, String(part)));
  }
  const response = await api.http.postForm<ImportReport>('/books/import', body, {
    timeout: IMPORT_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onUploadProgress(progress),
  });
  return response.data;
}

export function downloadLibraryExport(
  api: ApiClient,
  files: FileStorage,
  fileName: string,
): Promise<LocalFile> {
  return files.downloadFile(
    { key: EXPORT_FILE_KEY, name: fileName, mimeType: 'text/csv' },
    buildDownloadRequest(api, '/books/export'),
  );
}
