import type { StorageUrls } from './environment';
import { runPython } from './python';
import { buildServerSettings } from './serverSettings';
import { runStorageCommand } from './storage';

export function runAlembic(args: string[], urls: StorageUrls): Promise<string> {
  return runPython(['-m', 'alembic', ...args], buildServerSettings(urls));
}

/** Creates the database if it is missing, and applies the migrations. */
export async function prepareDatabase(urls: StorageUrls): Promise<void> {
  await runStorageCommand('create-database', urls);
  await runAlembic(['upgrade', 'head'], urls);
}
