import type { KeyValueStorage } from '../../platform/KeyValueStorage';

/** Starts every key. A release that changes a stored shape migrates the keys to a new version. */
export const FORMAT_VERSION = 'v1';

/** Returns undefined for a value that is missing or damaged. */
export function readJson<T>(storage: KeyValueStorage, key: string): T | undefined {
  const text = storage.getString(key);
  try {
    return text === undefined ? undefined : (JSON.parse(text) ?? undefined);
  } catch {
    return undefined;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}

export function listKeys(storage: KeyValueStorage, prefix: string): string[] {
  return storage.getAllKeys().filter(key => key.startsWith(prefix));
}

export function removeKeys(storage: KeyValueStorage, prefix: string): void {
  listKeys(storage, prefix).forEach(key => storage.remove(key));
}

/** Reads the values under `prefix`, by the rest of their keys. A damaged value is left out. */
export function readEntries<T>(storage: KeyValueStorage, prefix: string): Record<string, T> {
  const entries: Record<string, T> = {};
  for (const key of listKeys(storage, prefix)) {
    const value = readJson<T>(storage, key);
    if (value !== undefined) {
      entries[key.slice(prefix.length)] = value;
    }
  }
  return entries;
}

/** Writes the entries whose identity changed, then removes those that are gone. */
export function writeChangedEntries(
  storage: KeyValueStorage,
  prefix: string,
  previous: Readonly<Record<string, unknown>>,
  next: Readonly<Record<string, unknown>>,
): void {
  if (previous === next) {
    return;
  }
  for (const [key, value] of Object.entries(next)) {
    if (value !== previous[key]) {
      writeJson(storage, prefix + key, value);
    }
  }
  for (const key of Object.keys(previous)) {
    if (!(key in next)) {
      storage.remove(prefix + key);
    }
  }
}
