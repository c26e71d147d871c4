import type { ApiSchemas } from '../types/records';
import type { ApiClient } from './apiClient';

// Allows for the largest PDF on a slow school connection.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export type MediaRecord = ApiSchemas['MediaRecord'];

type MediaDescription = Pick<MediaRecord, 'id' | 'kind' | 'fileName' | 'isLandscape'>;

/** `body` already holds the `file` part. Repeating an upload stores nothing new. */
export async function postMedia(
  api: ApiClient,
  body: FormData,
  { id, kind, fileName, isLandscape }: MediaDescription,
  signal: AbortSignal,
): Promise<void> {
  // React Native percent-encodes the name of the `file` part, so the name is also a field.
  for (const [name, value] of Object.entries({ id, kind, fileName, isLandscape })) {
    body.append(name, String(value));
  }
  await api.http.postForm('/media', body, { signal, timeout: UPLOAD_TIMEOUT_MS });
}

export async function fetchRecentPdfs(api: ApiClient, limit: number): Promise<MediaRecord[]> {
  return (await api.http.get<ApiSchemas['MediaPage']>('/media', { params: { limit } })).data.items;
}
