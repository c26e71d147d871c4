import type { TokenStorage } from '../../src/platform/TokenStorage';

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async clearToken(): Promise<void> {
    this.token = null;
  }
}
