import { clearFileSystem } from '../../../test/nativeModules/fakeFileSystem';
import { convertPathToUri, convertUriToPath, sanitizeFileName } from './paths';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nativeModules/fakeFileSystem'),
);

afterAll(clearFileSystem);

it('converts a path with reserved characters to a URI and back', () => {
  const uri = convertPathToUri('/cache/100% #1.pdf');

  expect(uri).toBe('file:///cache/100%25%20%231.pdf');
  expect(convertUriToPath(uri)).toBe('/cache/100% #1.pdf');
});

it.each([
  ['Zoë 王.pdf', 'Zoë 王.pdf'],
  ['4B/Art: week\n1.pdf', '4B_Art_ week_1.pdf'],
  ['..', 'file'],
  ['', 'file'],
])('sanitizes the file name %p to %p', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it('shortens a file name to 255 bytes and keeps its extension', () => {
  const name = sanitizeFileName('📚'.repeat(200) + '.pdf');

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(name).toMatch(/^📚+\.pdf$/u);
});
