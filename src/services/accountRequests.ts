import type { FileStorage, LocalFile } from '../platform/FileStorage';
import type { ApiSchemas } from '../types/records';
import type { ApiClient } from './apiClient';

// Sign-out goes ahead without the server, so it does not wait long for it.
const SIGN_OUT_TIMEOUT_MS = 4000;

const EXPORT_FILE_KEY = 'account-export';

type SessionGrant = ApiSchemas['SessionGrant'];

export async function requestSignUp(
  api: ApiClient,
  body: ApiSchemas['SignUpRequest'],
): Promise<SessionGrant> {
  return (await api.http.post<SessionGrant>('/auth/signup', body)).data;
}

export async function requestSignIn(
  api: ApiClient,
  body: ApiSchemas['SignInRequest'],
): Promise<SessionGrant> {
  return (await api.http.post<SessionGrant>('/auth/signin', body)).data;
}

export async function requestSignOut(api: ApiClient): Promise<void> {
  await api.http.post('/auth/signout', undefined, { timeout: SIGN_OUT_TIMEOUT_MS });
}

export async function fetchAccount(api: ApiClient): Promise<ApiSchemas['Account']> {
  return (await api.http.get<ApiSchemas['Account']>('/me')).data;
}

export async function requestSchoolCreation(
  api: ApiClient,
  schoolId: string,
  body: ApiSchemas['SchoolEdit'],
): Promise<void> {
  await api.http.put(`/schools/${schoolId}`, body);
}

export async function requestInviteRedemption(api: ApiClient, code: string): Promise<void> {
  await api.http.post('/invites/redeem', { code });
}

export async function requestPasswordChange(
  api: ApiClient,
  body: ApiSchemas['ChangePasswordRequest'],
): Promise<void> {
  await api.http.put('/me/password', body);
}

export async function requestPasswordReset(
  api: ApiClient,
  body: ApiSchemas['ResetPasswordRequest'],
): Promise<SessionGrant> {
  return (await api.http.post<SessionGrant>('/auth/reset-password', body)).data;
}

export function downloadAccountExport(
  api: ApiClient,
  files: FileStorage,
  fileName: string,
): Promise<LocalFile> {
  return files.downloadFile(
    { key: EXPORT_FILE_KEY, name: fileName, mimeType: 'application/json' },
    { url: `${api.baseUrl}/me/export`, headers: { Authorization: `Bearer ${api.getToken()}` } },
  );
}

export async function requestAccountDeletion(
  api: ApiClient,
  params: { deleteSchool: boolean },
): Promise<void> {
  await api.http.delete('/me', { params });
}
