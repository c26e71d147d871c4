import type { StorageUrls } from './environment';

export function buildServerSettings(urls: StorageUrls): Record<string, string> {
  return {
    DATABASE_URL: urls.databaseUrl,
    REDIS_URL: urls.redisUrl,
    JWT_SECRET: process.env.JWT_SECRET || 'classmark-signing-key-for-local-development-only',
    // The seed and the tests sign up many users from one address.
    AUTH_REQUESTS_PER_MINUTE_PER_ADDRESS: '100000',
  };
}
