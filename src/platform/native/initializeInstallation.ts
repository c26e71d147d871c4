import { exists, mkdir } from '@dr.pogodin/react-native-fs';

import { deleteSecret } from './keychain';
import { DATA_DIRECTORY } from './paths';

/**
 * The iOS keychain outlives the app, so a reinstalled app would resume the previous user's
 * session. A missing data directory identifies a new installation, or one restored from a backup.
 */
export async function initializeInstallation(): Promise<void> {
  if (!(await exists(DATA_DIRECTORY))) {
    await deleteSecret('sessionToken');
    await deleteSecret('encryptionKey');
  }
  await mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}
