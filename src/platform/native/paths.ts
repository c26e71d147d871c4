import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

/** Holds everything that the app persists. It is excluded from backups. */
export const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;
export const DATABASE_DIRECTORY = `${DATA_DIRECTORY}/mmkv`;
export const STORED_FILES_DIRECTORY = `${DATA_DIRECTORY}/files`;
export const TEMPORARY_FILES_DIRECTORY = `${CachesDirectoryPath}/files`;

const FILE_SCHEME = 'file://';
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}]/gu;
// File systems allow 255 bytes per name, and UTF-8 takes up to 4 bytes per code point.
const MAX_NAME_CODE_POINTS = 63;
const PRESERVED_SUFFIX_CODE_POINTS = 12;

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs and react-native-print do not decode percent escapes, so they need a path. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

/** Returns one valid path segment. A long `name` is cut in the middle to keep its extension. */
export function sanitizeFileName(name: string): string {
  const codePoints = Array.from(name.replace(RESERVED_CHARACTERS, '_').replace(/^\.*$/, 'file'));
  const excessCount = Math.max(0, codePoints.length - MAX_NAME_CODE_POINTS);
  codePoints.splice(MAX_NAME_CODE_POINTS - PRESERVED_SUFFIX_CODE_POINTS, excessCount);
  return codePoints.join('');
}
