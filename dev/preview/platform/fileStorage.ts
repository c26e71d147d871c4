import type {
  FileStorage,
  LocalFile,
  StoredFileReference,
} from '../../../src/platform/FileStorage';
import type { DeviceDatabase } from './database';
import { readFontAsBase64 } from './fonts';
import { createLocalFile, deleteLocalFiles, readLocalFile } from './localFiles';

export function createFileStorage(database: DeviceDatabase): FileStorage {
  async function writeFile(reference: StoredFileReference, content: Blob): Promise<LocalFile> {
    await database.put('files', await content.arrayBuffer(), reference.key);
    return createLocalFile(content, reference.name, reference.mimeType);
  }

  return {
    async storeFile(source, key) {
      return writeFile({ ...source, key }, readLocalFile(source));
    },
    async findFile({ key, name, mimeType }) {
      const content = await database.get('files', key);
      return content ? createLocalFile(new Blob([content]), name, mimeType) : null;
    },
    async downloadFile(reference, { url, headers }) {
      const response = await fetch(url, { headers });
      if (response.status !== 200) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
      return writeFile(reference, await response.blob());
    },
    async deleteFile(key) {
      await database.delete('files', key);
    },
    async deleteAllFiles() {
      deleteLocalFiles();
      await database.clear('files');
    },
    async createFormData(file) {
      const formData = new FormData();
      formData.append('file', readLocalFile(file), file.name);
      return formData;
    },
    readFontAsBase64,
  };
}
