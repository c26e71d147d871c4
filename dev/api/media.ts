import { randomUUID } from 'node:crypto';
import type { ApiClient, Schemas } from './ApiClient';

export interface MediaFields {
  id?: string;
  kind: Schemas['MediaRecord']['kind'];
  fileName: string;
}

export function uploadMedia(
  api: ApiClient,
  content: Blob,
  { id = randomUUID(), kind, fileName }: MediaFields,
): Promise<Schemas['MediaRecord']> {
  const body = new FormData();
  Object.entries({ id, kind, fileName }).forEach(([name, value]) => body.append(name, value));
  body.append('file', content, fileName);
  return api.request('POST', '/media', body);
}
