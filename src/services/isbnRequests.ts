import type { ApiSchemas } from '../types/records';
import type { ApiClient } from './apiClient';

const LOOKUP_TIMEOUT_MS = 8000;

export type BookDetails = ApiSchemas['BookDetails'];

export async function fetchBookDetails(
  api: ApiClient,
  isbn: string,
  signal: AbortSignal,
): Promise<BookDetails> {
  const config = { signal, timeout: LOOKUP_TIMEOUT_MS };
  return (await api.http.get<BookDetails>(`/isbn/${isbn}`, config)).data;
}
