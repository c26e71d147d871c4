import type { CalendarDate } from '../domain/calendar';
import type { ApiSchemas } from '../types/records';
import type { ApiClient } from './apiClient';

/** Counts `weekCount` weeks from the week of `start`, in the device's time zone. */
export async function fetchUsageSummary(
  api: ApiClient,
  weeks: { start: CalendarDate; weekCount: number },
  signal: AbortSignal,
): Promise<ApiSchemas['UsageSummary']> {
  const params = { ...weeks, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  return (await api.http.get<ApiSchemas['UsageSummary']>('/events/summary', { params, signal }))
    .data;
}
