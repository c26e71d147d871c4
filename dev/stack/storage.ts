import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { getStorageUrls, loadEnvFile, replaceUrlPath, type StorageUrls } from './environment';
import { runPython } from './python';

type StorageCommand =
  | 'check-redis'
  | 'create-database'
  | 'drop-database'
  | 'flush-redis-database'
  | 'reserve-redis-database';

interface TemporaryStorage extends StorageUrls {
  remove(): Promise<void>;
}

export function runStorageCommand(command: StorageCommand, urls: StorageUrls): Promise<string> {
  return runPython([path.join(__dirname, 'storage.py'), command], {
    DATABASE_URL: urls.databaseUrl,
    REDIS_URL: urls.redisUrl,
  });
}

/** Names unused databases on the PostgreSQL and Redis servers that development uses. */
export async function reserveTemporaryStorage(): Promise<TemporaryStorage> {
  loadEnvFile();
  const baseUrls = getStorageUrls();
  const databaseName = `classmark_test_${randomBytes(4).toString('hex')}`;
  const redisDatabaseNumber = await runStorageCommand('reserve-redis-database', baseUrls);
  const urls = {
    databaseUrl: replaceUrlPath(baseUrls.databaseUrl, databaseName),
    redisUrl: replaceUrlPath(baseUrls.redisUrl, redisDatabaseNumber),
  };
  return {
    ...urls,
    async remove() {
      await runStorageCommand('flush-redis-database', urls);
      await runStorageCommand('drop-database', urls);
    },
  };
}
