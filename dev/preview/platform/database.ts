import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

interface DeviceSchema extends DBSchema {
  values: { key: string; value: string };
  files: { key: string; value: ArrayBuffer };
}

export type DeviceDatabase = IDBPDatabase<DeviceSchema>;

export function openDeviceDatabase(): Promise<DeviceDatabase> {
  return openDB<DeviceSchema>('classmark-preview', 1, {
    upgrade(database) {
      database.createObjectStore('values');
      database.createObjectStore('files');
    },
  });
}
