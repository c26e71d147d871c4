import type { ApiSchemas } from '../types/records';
import type { ApiClient } from './apiClient';

/** Repeating a request with the same slot ids changes nothing. */
export async function requestSlotRegeneration(
  api: ApiClient,
  body: ApiSchemas['RegenerateSlotsRequest'],
): Promise<void> {
  await api.http.post('/slots/regenerate', body);
}
