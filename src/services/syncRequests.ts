import type { ApiSchemas, RecordMetadata, ResourceName } from '../types/records';
import type { ErrorResponse } from './ApiError';
import type { ApiClient } from './apiClient';

const FEED_PAGE_SIZE = 2500;

export type FeedPage = ApiSchemas['FeedPage'];

export type RecordEdit = RecordMetadata & { changedFields?: string[] };

export type SavedRecord = RecordMetadata & Pick<ApiSchemas['SavedBook'], 'supersededFields'>;

export interface BatchResult {
  record?: SavedRecord | null;
  error?: ErrorResponse | null;
}

export async function fetchFeedPage(api: ApiClient, cursor: string | null): Promise<FeedPage> {
  const params = { cursor, limit: FEED_PAGE_SIZE };
  return (await api.http.get<FeedPage>('/sync', { params })).data;
}

export async function putRecord(
  api: ApiClient,
  resource: ResourceName,
  edit: RecordEdit,
): Promise<SavedRecord> {
  return (await api.http.put<SavedRecord>(`/${resource}/${edit.id}`, edit)).data;
}

export async function putRecordBatch(
  api: ApiClient,
  resource: ResourceName,
  edits: RecordEdit[],
): Promise<BatchResult[]> {
  return (await api.http.put<BatchResult[]>(`/${resource}`, edits)).data;
}

/** `reassignTo` names the class or subject that takes over the deleted one's records. */
export async function requestDeletion(
  api: ApiClient,
  resource: ResourceName,
  id: string,
  params?: { reassignTo: string },
): Promise<ApiSchemas['Deletion']> {
  return (await api.http.delete<ApiSchemas['Deletion']>(`/${resource}/${id}`, { params })).data;
}

export async function requestCopyAdjustment(
  api: ApiClient,
  bookId: string,
  body: ApiSchemas['CopyAdjustmentRequest'],
): Promise<RecordMetadata> {
  return (await api.http.post<RecordMetadata>(`/books/${bookId}/copies`, body)).data;
}
