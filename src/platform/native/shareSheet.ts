import { copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../ShareSheet';
import { createTemporaryPath } from './localFiles';
import { convertPathToUri, convertUriToPath } from './paths';

export const shareSheet: ShareSheet = {
  async shareFile(file) {
    // The library's Android FileProvider exposes the cache directory, but not stored files.
    const path = await createTemporaryPath(file.name);
    await copyFile(convertUriToPath(file.uri), path);
    await Share.open({ url: convertPathToUri(path), type: file.mimeType, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
