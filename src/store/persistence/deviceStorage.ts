import omit from 'lodash/omit';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { DEFAULT_PREFERENCES, type Preferences } from '../preferencesSlice';
import type { Account } from '../session/sessionSlice';
import { FORMAT_VERSION, readJson, writeJson } from './jsonStorage';

const ACCOUNT_KEY = `${FORMAT_VERSION}/account`;
const PREFERENCES_KEY = `${FORMAT_VERSION}/preferences`;
const UNREVOKED_TOKENS_KEY = `${FORMAT_VERSION}/unrevokedTokens`;
const EXPIRED_TOKENS_KEY = `${FORMAT_VERSION}/expiredTokens`;

export function loadAccount(storage: KeyValueStorage): Account | null {
  return readJson<Account>(storage, ACCOUNT_KEY) ?? null;
}

export function saveAccount(storage: KeyValueStorage, account: Account): void {
  writeJson(storage, ACCOUNT_KEY, account);
}

export function removeAccount(storage: KeyValueStorage): void {
  storage.remove(ACCOUNT_KEY);
}

export function loadPreferences(storage: KeyValueStorage): Preferences {
  return { ...DEFAULT_PREFERENCES, ...readJson<Preferences>(storage, PREFERENCES_KEY) };
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): void {
  writeJson(storage, PREFERENCES_KEY, preferences);
}

/** The tokens of sessions that were signed out while the server could not be reached. */
export function loadUnrevokedTokens(storage: KeyValueStorage): string[] {
  return readJson<string[]>(storage, UNREVOKED_TOKENS_KEY) ?? [];
}

export function addUnrevokedToken(storage: KeyValueStorage, token: string): void {
  writeJson(storage, UNREVOKED_TOKENS_KEY, [...loadUnrevokedTokens(storage), token]);
}

export function removeUnrevokedToken(storage: KeyValueStorage, token: string): void {
  const remainingTokens = loadUnrevokedTokens(storage).filter(other => other !== token);
  writeJson(storage, UNREVOKED_TOKENS_KEY, remainingTokens);
}

/** By user id. Such a token grants nothing, but the server says whether its user was deleted. */
export function loadExpiredTokens(storage: KeyValueStorage): Record<string, string> {
  return readJson<Record<string, string>>(storage, EXPIRED_TOKENS_KEY) ?? {};
}

export function saveExpiredToken(storage: KeyValueStorage, userId: string, token: string): void {
  writeJson(storage, EXPIRED_TOKENS_KEY, { ...loadExpiredTokens(storage), [userId]: token });
}

export function removeExpiredToken(storage: KeyValueStorage, userId: string): void {
  const tokens = loadExpiredTokens(storage);
  if (userId in tokens) {
    writeJson(storage, EXPIRED_TOKENS_KEY, omit(tokens, userId));
  }
}
