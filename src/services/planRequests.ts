import type { ApiSchemas } from '../types/records';
import type { ApiClient } from './apiClient';

// The server ends a generation after at most 300 seconds.
const GENERATION_TIMEOUT_MS = 310_000;

export type PlanQuota = ApiSchemas['PlanQuota'];
export type GenerationRequest = ApiSchemas['GenerationRequest'];

export async function fetchPlanQuota(api: ApiClient): Promise<PlanQuota> {
  return (await api.http.get<PlanQuota>('/plans/quota')).data;
}

/** Resolves once the draft is saved. The next sync brings it into the store. */
export async function requestPlanGeneration(
  api: ApiClient,
  body: GenerationRequest,
  signal: AbortSignal,
): Promise<void> {
  const options = { signal, timeout: GENERATION_TIMEOUT_MS };
  await api.http.post('/plans/generate', body, options);
}

export async function requestGenerationCancellation(api: ApiClient, planId: string): Promise<void> {
  await api.http.delete(`/plans/generate/${planId}`);
}
