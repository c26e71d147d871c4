import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const KEYCHAIN_SERVICES = {
  sessionToken: 'app.classmark.session-token',
  encryptionKey: 'app.classmark.encryption-key',
};

type SecretName = keyof typeof KEYCHAIN_SERVICES;

/** Resolves null only when the secret does not exist. Rejects when the keychain is unreadable. */
export async function readSecret(name: SecretName): Promise<string | null> {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICES[name] });
  return credentials ? credentials.password : null;
}

export async function writeSecret(name: SecretName, value: string): Promise<void> {
  const result = await setGenericPassword(name, value, {
    service: KEYCHAIN_SERVICES[name],
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store the secret "${name}"`);
  }
}

export async function deleteSecret(name: SecretName): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICES[name] });
}
