import type { KeyValueStorage } from '../../../src/platform/KeyValueStorage';
import type { DeviceDatabase } from './database';

const JOURNAL_KEY = 'preview.uncommittedWrites';

/** A null value removes the key. */
type Write = [key: string, value: string | null];

async function commitWrites(database: DeviceDatabase, writes: Write[]): Promise<void> {
  const { store, done } = database.transaction('values', 'readwrite');
  await Promise.all([
    ...writes.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key))),
    done,
  ]);
}

async function replayJournal(database: DeviceDatabase): Promise<void> {
  const writes: Write[] = JSON.parse(localStorage.getItem(JOURNAL_KEY) ?? '[]');
  await commitWrites(database, writes);
  localStorage.removeItem(JOURNAL_KEY);
}

async function readAllValues(database: DeviceDatabase): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  let cursor = await database.transaction('values').store.openCursor();
  while (cursor) {
    values.set(cursor.key, cursor.value);
    cursor = await cursor.continue();
  }
  return values;
}

/**
 * Reads come from memory. Writes reach IndexedDB in order, one transaction at a time. A reload
 * aborts the open transaction, so uncommitted writes are then journalled in `localStorage`, which
 * is synchronous but too small for a whole library.
 */
export async function openKeyValueStorage(database: DeviceDatabase): Promise<KeyValueStorage> {
  await replayJournal(database);
  const values = await readAllValues(database);
  const uncommittedWrites: Write[] = [];

  async function flushWrites(): Promise<void> {
    while (uncommittedWrites.length > 0) {
      const writeCount = uncommittedWrites.length;
      await commitWrites(database, [...new Map(uncommittedWrites)]);
      uncommittedWrites.splice(0, writeCount);
    }
  }

  function enqueueWrite(write: Write): void {
    uncommittedWrites.push(write);
    if (uncommittedWrites.length === 1) {
      queueMicrotask(() => void flushWrites());
    }
  }

  window.addEventListener('pagehide', () => {
    if (uncommittedWrites.length > 0) {
      localStorage.setItem(JOURNAL_KEY, JSON.stringify([...new Map(uncommittedWrites)]));
    }
  });

  return {
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      values.set(key, value);
      enqueueWrite([key, value]);
    },
    remove(key) {
      values.delete(key);
      enqueueWrite([key, null]);
    },
  };
}
