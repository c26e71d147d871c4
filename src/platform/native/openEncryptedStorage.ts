import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../KeyValueStorage';
import { readSecret, writeSecret } from './keychain';
import { deletePathIfExists } from './localFiles';
import { DATABASE_DIRECTORY } from './paths';

// Installed by react-native-get-random-values in index.js.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

// MMKV takes its key as a string of at most 32 bytes, so every character must be ASCII.
const KEY_LENGTH = 32;
const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function generateEncryptionKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_LENGTH));
  return Array.from(bytes, byte => KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length)).join('');
}

async function getOrCreateEncryptionKey(): Promise<string> {
  const storedKey = await readSecret('encryptionKey');
  if (storedKey !== null) {
    return storedKey;
  }
  // A database whose key no longer exists cannot be decrypted.
  await deletePathIfExists(DATABASE_DIRECTORY);
  const key = generateEncryptionKey();
  await writeSecret('encryptionKey', key);
  return key;
}

/** Rejects, and changes neither the key nor the database, when the keychain is unreadable. */
export async function openEncryptedStorage(): Promise<KeyValueStorage> {
  return createMMKV({
    id: 'classmark',
    path: DATABASE_DIRECTORY,
    encryptionKey: await getOrCreateEncryptionKey(),
    encryptionType: 'AES-256',
    // The default discards the whole database, including unsent edits, on a checksum error.
    recoveryStrategy: 'recover-on-error',
  });
}
