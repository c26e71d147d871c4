import type { TokenStorage } from '../TokenStorage';
import { deleteSecret, readSecret, writeSecret } from './keychain';

export function createTokenStorage(waitForInstallation: () => Promise<void>): TokenStorage {
  return {
    async getToken() {
      await waitForInstallation();
      return readSecret('sessionToken');
    },
    async setToken(token) {
      await waitForInstallation();
      await writeSecret('sessionToken', token);
    },
    clearToken: () => deleteSecret('sessionToken'),
  };
}
