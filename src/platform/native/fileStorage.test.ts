import { writeFileSync } from 'node:fs';

import {
  clearFileSystem,
  downloadFile,
  writeCacheFile,
} from '../../../test/nativeModules/fakeFileSystem';
import { fileStorage } from './fileStorage';
import { moveToTemporaryDirectory } from './localFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nativeModules/fakeFileSystem'),
);

const reference = { key: 'media:1', name: 'Week 1/2.pdf', mimeType: 'application/pdf' };
const request = { url: 'https://school.example/media/1', headers: {} };

function createTemporaryFile() {
  return moveToTemporaryDirectory(writeCacheFile('source', '12345'), reference);
}

function stubDownload(getResult: () => Promise<{ statusCode: number }>) {
  downloadFile.mockImplementation(({ toFile }: { toFile: string }) => {
    writeFileSync(toFile, 'body');
    return { promise: getResult() };
  });
}

afterEach(clearFileSystem);

it('finds a stored file by its reference', async () => {
  await fileStorage.storeFile(await createTemporaryFile(), reference.key);

  expect(await fileStorage.findFile(reference)).toMatchObject({
    name: 'Week 1/2.pdf',
    sizeBytes: 5,
  });
});

it('stores a downloaded file', async () => {
  stubDownload(async () => ({ statusCode: 200 }));

  const file = await fileStorage.downloadFile(reference, request);

  expect(await fileStorage.findFile(reference)).toEqual(file);
});

it.each([
  ['has status 404', async () => ({ statusCode: 404 })],
  ['is interrupted', () => Promise.reject(new Error('connection lost'))],
])('stores nothing when a download %s', async (_description, getResult) => {
  stubDownload(getResult);

  await expect(fileStorage.downloadFile(reference, request)).rejects.toThrow();

  expect(await fileStorage.findFile(reference)).toBeNull();
});

it('deletes a stored file by its key', async () => {
  await fileStorage.storeFile(await createTemporaryFile(), reference.key);

  await fileStorage.deleteFile(reference.key);

  expect(await fileStorage.findFile(reference)).toBeNull();
});

it.each(['', '.', '..'])('rejects the key %p', async key => {
  await expect(fileStorage.deleteFile(key)).rejects.toThrow('key must be usable');
});

it('deletes both stored and temporary files', async () => {
  const temporaryFile = await createTemporaryFile();
  await fileStorage.storeFile(temporaryFile, reference.key);

  await fileStorage.deleteAllFiles();

  expect(await fileStorage.findFile(reference)).toBeNull();
  await expect(fileStorage.storeFile(temporaryFile, reference.key)).rejects.toThrow('ENOENT');
});
