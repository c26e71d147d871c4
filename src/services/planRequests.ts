import type { ApiSchemas } from '../types/records';
import type { ApiClient } from './apiClient';

// The server ends a generation after at most 300 seconds.
const GENERATION_TIMEOUT_MS = 310_000;

export type PlanQuota = ApiSchemas['PlanQuota'];
export type GeneratedPlan = ApiSchemas['GeneratedPlan'];
export type GenerationRequest = ApiSchemas['GenerationRequest'];

export async function fetchPlanQuota(api: ApiClient): Promise<PlanQuota> {
  return (await api.http.get<PlanQuota>('/plans/quota')).data;
}

export async function requestPlanGeneration(
  api: ApiClient,
  body: GenerationRequest,
  signal: AbortSignal,
): Promise<GeneratedPlan> {
  const options = { signal, timeout: GENERATION_TIMEOUT_MS };
  return (await api.http.post<GeneratedPlan>('/plans/generate', body, options)).data;
}

export async function requestGenerationCancellation(api: ApiClient, planId: string): Promise<void> {
  await api.http.delete(`/plans/generate/${planId}`);
}
