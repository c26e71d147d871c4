import type { LocalFile } from '../../../src/platform/FileStorage';

const filesByUri = new Map<string, File>();

/** The `uri` is an object URL, which lasts until the page reloads. */
export function createLocalFile(content: Blob, name: string, mimeType: string): LocalFile {
  const file = new File([content], name, { type: mimeType });
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return { uri, name, mimeType, sizeBytes: file.size };
}

export function readLocalFile({ uri }: LocalFile): File {
  const file = filesByUri.get(uri);
  if (!file) {
    throw new Error(`No local file exists at uri ${uri}`);
  }
  return file;
}

export function deleteLocalFiles(): void {
  filesByUri.forEach((_file, uri) => URL.revokeObjectURL(uri));
  filesByUri.clear();
}
