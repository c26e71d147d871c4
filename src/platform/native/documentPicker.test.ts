import { clearFileSystem, writeCacheFile } from '../../../test/nativeModules/fakeFileSystem';
import { documentPicker } from './documentPicker';
import { convertPathToUri } from './paths';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nativeModules/fakeFileSystem'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));

const { keepLocalCopy, pick } = jest.requireMock('@react-native-documents/picker');

beforeEach(() =>
  pick.mockResolvedValue([{ uri: 'content://1', name: 'My books.mrc', type: null }]),
);
afterEach(clearFileSystem);

it('resolves with a local copy of the chosen file', async () => {
  const localUri = convertPathToUri(writeCacheFile('My books.mrc', '123'));
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);

  expect(await documentPicker.pickFile('document')).toMatchObject({
    name: 'My books.mrc',
    mimeType: 'application/octet-stream',
    sizeBytes: 3,
  });
});

it('resolves null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFile('image')).toBeNull();
});

it('rejects when the file cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'disk full' }]);

  await expect(documentPicker.pickFile('document')).rejects.toThrow('disk full');
});
