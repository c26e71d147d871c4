import { Platform } from 'react-native';
import RNPrint from 'react-native-print';

import type { Printer } from '../Printer';
import { convertUriToPath } from './paths';

export const printer: Printer = {
  async printPdf(file, { isLandscape }) {
    const completedJobName: unknown = await RNPrint.print({
      filePath: convertUriToPath(file.uri),
      jobName: file.name,
      isLandscape,
    });
    if (Platform.OS === 'android') {
      return 'unknown';
    }
    return completedJobName ? 'printed' : 'cancelled';
  },
};
