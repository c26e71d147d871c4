import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export interface StorageUrls {
  databaseUrl: string;
  redisUrl: string;
}

/** Loads `.env`, if there is one. Variables that are already set take precedence. */
export function loadEnvFile(): void {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
}

export function getStorageUrls(): StorageUrls {
  return {
    databaseUrl: process.env.DATABASE_URL || 'postgresql:///classmark_dev',
    redisUrl: process.env.REDIS_URL || 'redis://localhost:6379/0',
  };
}

/** `URL` cannot parse every address that libpq accepts, such as `postgresql://user@/name`. */
export function replaceUrlPath(url: string, pathSegment: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${pathSegment}`);
}
