import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';

import { clearFileSystem, exists, mkdir } from '../../../test/nativeModules/fakeFileSystem';
import { clearKeychain } from '../../../test/nativeModules/fakeKeychain';
import { openEncryptedStorage } from './openEncryptedStorage';
import { DATABASE_DIRECTORY } from './paths';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nativeModules/fakeFileSystem'),
);
jest.mock('react-native-keychain', () =>
  jest.requireActual('../../../test/nativeModules/fakeKeychain'),
);
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function getEncryptionKeys() {
  return jest.mocked(createMMKV).mock.calls.map(([options]) => options?.encryptionKey);
}

afterEach(() => {
  clearFileSystem();
  clearKeychain();
  jest.clearAllMocks();
});

it('creates a 32-byte key for AES-256', async () => {
  await openEncryptedStorage();

  expect(createMMKV).toHaveBeenCalledWith(
    expect.objectContaining({
      encryptionKey: expect.stringMatching(/^[A-Za-z0-9+/]{32}$/),
      encryptionType: 'AES-256',
    }),
  );
});

it('reuses the key on the next launch', async () => {
  await openEncryptedStorage();
  await openEncryptedStorage();

  const [firstKey, secondKey] = getEncryptionKeys();
  expect(secondKey).toBe(firstKey);
});

it('keeps the database and its key when the keychain is unreadable', async () => {
  await mkdir(DATABASE_DIRECTORY);
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

  await expect(openEncryptedStorage()).rejects.toThrow('locked');

  expect(await exists(DATABASE_DIRECTORY)).toBe(true);
  expect(setGenericPassword).not.toHaveBeenCalled();
});

it('opens no database with a key that the keychain did not store', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(openEncryptedStorage()).rejects.toThrow('did not store');

  expect(createMMKV).not.toHaveBeenCalled();
});

it('replaces a database whose key no longer exists', async () => {
  await openEncryptedStorage();
  await mkdir(DATABASE_DIRECTORY);
  clearKeychain();

  await openEncryptedStorage();

  const [firstKey, secondKey] = getEncryptionKeys();
  expect(secondKey).not.toBe(firstKey);
  expect(await exists(DATABASE_DIRECTORY)).toBe(false);
});
