import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../DocumentPicker';
import { moveToTemporaryDirectory } from './localFiles';
import { convertUriToPath, sanitizeFileName } from './paths';

/** `types.images` would admit HEIC, which neither the server nor every phone can decode. */
function getImageTypes(): string[] {
  return Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];
}

async function showPicker(type: string[]): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickFile(kind) {
    // Providers report inconsistent types for CSV and MARC files, so documents are not filtered.
    const document = await showPicker(kind === 'image' ? getImageTypes() : [types.allFiles]);
    if (document === null) {
      return null;
    }
    const name = document.name ?? kind;
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: sanitizeFileName(name) }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return moveToTemporaryDirectory(convertUriToPath(copy.localUri), {
      name,
      mimeType: document.type ?? 'application/octet-stream',
    });
  },
};
