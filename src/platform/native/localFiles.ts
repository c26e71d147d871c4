import { exists, mkdir, moveFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { LocalFile } from '../FileStorage';
import { convertPathToUri, sanitizeFileName, TEMPORARY_FILES_DIRECTORY } from './paths';

export type FileMetadata = Pick<LocalFile, 'name' | 'mimeType'>;

export async function describeFile(path: string, metadata: FileMetadata): Promise<LocalFile> {
  const { size } = await stat(path);
  const { name, mimeType } = metadata;
  return { uri: convertPathToUri(path), name, mimeType, sizeBytes: size };
}

export async function deletePathIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Each file gets its own directory, so that it keeps `name` without colliding with another. */
export async function createTemporaryPath(name: string): Promise<string> {
  const directory = `${TEMPORARY_FILES_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

/** Takes over a file that a library wrote elsewhere, so that `deleteAllFiles` covers it. */
export async function moveToTemporaryDirectory(
  sourcePath: string,
  metadata: FileMetadata,
): Promise<LocalFile> {
  const path = await createTemporaryPath(metadata.name);
  await moveFile(sourcePath, path);
  return describeFile(path, metadata);
}
