import {
  copyFile,
  downloadFile,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type { FileStorage, LocalFile, StoredFileReference } from '../FileStorage';
import { createTemporaryPath, deletePathIfExists, describeFile } from './localFiles';
import {
  convertUriToPath,
  sanitizeFileName,
  STORED_FILES_DIRECTORY,
  TEMPORARY_FILES_DIRECTORY,
} from './paths';

function getStoredDirectory(key: string): string {
  if (/^\.*$/.test(key)) {
    throw new Error(`key must be usable as a directory name, got "${key}"`);
  }
  return `${STORED_FILES_DIRECTORY}/${encodeURIComponent(key)}`;
}

function getStoredPath({ key, name }: StoredFileReference): string {
  return `${getStoredDirectory(key)}/${sanitizeFileName(name)}`;
}

/** Files are written to a temporary path first, so that `findFile` never sees a partial file. */
async function commitFile(
  temporaryPath: string,
  reference: StoredFileReference,
): Promise<LocalFile> {
  const path = getStoredPath(reference);
  await mkdir(getStoredDirectory(reference.key));
  // On iOS, moveFile rejects when the destination exists.
  await deletePathIfExists(path);
  await moveFile(temporaryPath, path);
  return describeFile(path, reference);
}

export const fileStorage: FileStorage = {
  async storeFile(source, key) {
    const temporaryPath = await createTemporaryPath(source.name);
    await copyFile(convertUriToPath(source.uri), temporaryPath);
    return commitFile(temporaryPath, { key, name: source.name, mimeType: source.mimeType });
  },

  async findFile(reference) {
    const path = getStoredPath(reference);
    return (await exists(path)) ? describeFile(path, reference) : null;
  },

  async downloadFile(reference, { url, headers }) {
    const temporaryPath = await createTemporaryPath(reference.name);
    const download = downloadFile({
      fromUrl: url,
      toFile: temporaryPath,
      headers,
      cacheable: false,
    });
    const { statusCode } = await download.promise;
    if (statusCode !== 200) {
      throw new Error(`Download of key "${reference.key}" failed with status ${statusCode}`);
    }
    return commitFile(temporaryPath, reference);
  },

  async deleteFile(key) {
    await deletePathIfExists(getStoredDirectory(key));
  },

  async deleteAllFiles() {
    await deletePathIfExists(STORED_FILES_DIRECTORY);
    await deletePathIfExists(TEMPORARY_FILES_DIRECTORY);
  },

  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    formData.append('file', { uri, name, type: mimeType });
    return formData;
  },

  readFontAsBase64(fontName) {
    return Platform.OS === 'android'
      ? readFileAssets(`fonts/${fontName}.ttf`, 'base64')
      : readFile(`${MainBundlePath}/${fontName}.ttf`, 'base64');
  },
};
