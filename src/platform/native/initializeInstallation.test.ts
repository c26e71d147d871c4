import { clearFileSystem, mkdir } from '../../../test/nativeModules/fakeFileSystem';
import { createTokenStorage } from './createTokenStorage';
import { initializeInstallation } from './initializeInstallation';
import { DATA_DIRECTORY } from './paths';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nativeModules/fakeFileSystem'),
);
jest.mock('react-native-keychain', () =>
  jest.requireActual('../../../test/nativeModules/fakeKeychain'),
);

const tokenStorage = createTokenStorage(initializeInstallation);

afterEach(clearFileSystem);

it('keeps the session token across launches', async () => {
  await tokenStorage.setToken('token');

  expect(await tokenStorage.getToken()).toBe('token');
});

it('discards a session token that outlived a reinstall', async () => {
  await tokenStorage.setToken('token');

  clearFileSystem();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('excludes the data directory from backups', async () => {
  await initializeInstallation();

  expect(mkdir).toHaveBeenLastCalledWith(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
});
