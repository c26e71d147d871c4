/** Replaces @dr.pogodin/react-native-fs with the same calls on a real temporary directory. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'classmark-files-'));

export const DocumentDirectoryPath = path.join(rootDirectory, 'documents');
export const CachesDirectoryPath = path.join(rootDirectory, 'caches');

export const { copyFile, rename: moveFile, stat } = fs.promises;
export const downloadFile = jest.fn();
export const exists = async (filePath: string) => fs.existsSync(filePath);
export const mkdir = jest.fn((directory: string) =>
  fs.promises.mkdir(directory, { recursive: true }),
);
export const unlink = (filePath: string) => fs.promises.rm(filePath, { recursive: true });

export function writeCacheFile(name: string, content = 'content'): string {
  const filePath = path.join(CachesDirectoryPath, name);
  fs.mkdirSync(CachesDirectoryPath, { recursive: true });
  fs.writeFileSync(filePath, content);
  return filePath;
}

export function clearFileSystem(): void {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}
